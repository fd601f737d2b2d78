import { screen } from '@testing-library/react-native';
import { fillField } from '../support';
import { renderBudget } from './flows';

test.each(['colon', 'COLÓN', ' crc '])(
  'the query "%s" finds the Costa Rican Colón',
  async (query) => {
    await renderBudget({}, '/budget/currency');
    await fillField('Search currencies', query);
    expect(await screen.findByRole('radio')).toHaveAccessibleName('Costa Rican Colón CRC');
  },
);

test('matches are ordered by name, not by code', async () => {
  await renderBudget({}, '/budget/currency');
  await fillField('Search currencies', 'dirham');
  const [firstOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveAccessibleName('Moroccan Dirham MAD');
});
