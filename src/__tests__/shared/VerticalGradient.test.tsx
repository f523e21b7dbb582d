import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { VerticalGradient } from '@/shared/ui';

it('sizes its rectangle independently of the layout, since iOS caches the path', () => {
  render(<VerticalGradient colors={['white', 'black']} />);

  expect(screen.UNSAFE_getByType(Rect).props).toMatchObject({ width: 1, height: 1 });
});
