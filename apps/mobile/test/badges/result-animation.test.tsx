import { render, screen } from '@testing-library/react-native';
import { ResultAnimation } from '@/features/badges/result-animation';
import { ReducedMotionContext } from '@/ui/motion';

test.each(['perfect', 'passed', 'failed'] as const)(
  'mounts the Lottie player for the outcome %s',
  async (outcome) => {
    await render(<ResultAnimation outcome={outcome} />);
    const overlay = screen.getByTestId(`lottie-result-${outcome}`, { includeHiddenElements: true });
    expect(overlay).not.toBeEmptyElement();
  },
);

test('renders nothing when motion is reduced', async () => {
  await render(
    <ReducedMotionContext value={true}>
      <ResultAnimation outcome="perfect" />
    </ReducedMotionContext>,
  );
  expect(screen.toJSON()).toBeNull();
});
