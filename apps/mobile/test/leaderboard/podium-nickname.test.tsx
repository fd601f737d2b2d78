import { render, screen } from '@testing-library/react-native';
import { PodiumNickname } from '@/features/leaderboard/podium-nickname';

test.each([
  ['Marmalade_Otter7', ['Marmalade_', 'Otter', '7']],
  ['MarmaladeOtter', ['Marmalade', 'Otter']],
  ['__GOAT_99__', ['__', 'GOAT_', '99__']],
])('%s can wrap between the words %j', async (nickname, expectedWords) => {
  await render(<PodiumNickname nickname={nickname} />);
  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual(expectedWords);
});

test('a word that is too long for one line gets a smaller font', async () => {
  await render(<PodiumNickname nickname="Wombatwhispering" />);
  expect(screen.getByText('Wombatwhispering')).toHaveStyle({ fontSize: 10 });
});
