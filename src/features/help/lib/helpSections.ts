import type { IconName } from '@/shared/ui';

interface HelpSection {
  title: string;
  tips: { icon: IconName; title: string; text: string }[];
}

export const HELP_SECTIONS: HelpSection[] = [
  {
    title: 'If taps are weak',
    tips: [
      {
        icon: 'vibrate',
        title: 'Turn up haptics',
        text: 'On your watch, open Settings, then Sounds & Haptics. Turn haptics on and choose Prominent.',
      },
      {
        icon: 'watch',
        title: 'Tighten the band',
        text: 'Wear the watch snug, just above the wrist bone. That steadies your heart-rate reading too.',
      },
      {
        icon: 'play-circle-outline',
        title: 'Try the demo',
        text: 'Open Holdpace on your watch and tap Demo. It plays the three cues in one minute.',
      },
    ],
  },
  {
    title: 'If taps are missing',
    tips: [
      {
        icon: 'headphones',
        title: 'Check your headphones',
        text: 'With Bluetooth headphones connected to your watch, you may hear tones instead of feeling taps. The rhythms are the same. For taps, disconnect them from the watch.',
      },
      {
        icon: 'heart-pulse',
        title: 'Check the signal',
        text: 'Cues wait while the watch shows “No heart rate” or “Waiting for GPS”. It needs health access, and location access for pace.',
      },
      {
        icon: 'tune-variant',
        title: 'Small drifts stay silent',
        text: 'Taps start only after several seconds clearly outside your window. Normal sensitivity cues sooner than Relaxed.',
      },
      {
        icon: 'pause-circle-outline',
        title: 'Some moments are quiet',
        text: 'There’s no “Speed up” during your warm-up, at a stop or just after one. Cues also wait while you’re paused, and while you settle into an interval step.',
      },
    ],
  },
];
