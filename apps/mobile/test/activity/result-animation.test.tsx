import { render, screen } from '@testing-library/react-native';
import { ResultAnimation } from '@/features/activity/result-animation';
import { ReducedMotionContext } from '@/ui/motion';

test.each([
  [100, 'perfect'],
  [60, 'passed'],
  [59, 'failed'],
])('a score of %i plays the %s animation', async (score, grade) => {
  await render(<ResultAnimation score={score} />);
  const overlay = screen.getByTestId(`lottie-result-${grade}`, { includeHiddenElements: true });
  expect(overlay).not.toBeEmptyElement();
});

test('renders nothing when motion is reduced', async () => {
  await render(
    <ReducedMotionContext value={true}>
      <ResultAnimation score={100} />
    </ReducedMotionContext>,
  );
  expect(screen.toJSON()).toBeNull();
});
