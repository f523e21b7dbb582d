import type { ColorName } from '@/theme';

export interface CueDescription {
  word: string;
  tapPattern: string;
  meaning: string;
  /** Drawn from left to right: a "|" is a tap, and a space is a pause. */
  rhythm: string;
  textColor: ColorName;
  markColor: ColorName;
}

export const WINDOW_CUES: CueDescription[] = [
  {
    word: 'Speed up',
    tapPattern: 'Fast taps',
    meaning: 'Your effort is too easy. Three quick taps repeat until you’re back in your window.',
    rhythm: '|||  |||  |||',
    textColor: 'tooLowText',
    markColor: 'tooLowMark',
  },
  {
    word: 'Ease off',
    tapPattern: 'Slow taps',
    meaning: 'Your effort is too hard. Two slow taps repeat until you’re back in your window.',
    rhythm: '|   |        |   |',
    textColor: 'tooHighText',
    markColor: 'tooHighMark',
  },
  {
    word: 'In range',
    tapPattern: 'One tap',
    meaning: 'You’re back. Your watch stays quiet for as long as you hold it there.',
    rhythm: '|',
    textColor: 'inRangeText',
    markColor: 'inRangeMark',
  },
];

export const STEP_CHANGE_CUE: CueDescription = {
  word: 'Next step',
  tapPattern: 'Two double taps',
  meaning: 'Your interval workout has moved on to its next step.',
  rhythm: '||    ||',
  textColor: 'textPrimary',
  markColor: 'textSecondary',
};
