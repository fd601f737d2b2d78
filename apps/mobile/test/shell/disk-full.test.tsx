import { screen } from '@testing-library/react-native';
import { createGoal } from '../budget/fixtures';
import { renderBudget } from '../budget/flows';
import { pressButton } from '../support';

const DIALOG_TITLE = 'This device is out of space';

/** Opens a goal's form on a device where saving or deleting the goal fails as on a full disk. */
async function renderGoalOnFullDisk() {
  const goal = createGoal();
  const { device } = await renderBudget({ goals: [goal] }, `/budget/goal?id=${goal.id}`);
  for (const operation of ['INSERT', 'DELETE']) {
    await device.database.execute(
      `CREATE TRIGGER fail_${operation} BEFORE ${operation} ON budget_goals
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
  }
}

test('a write that fails on a screen opens the disk-full dialog', async () => {
  await renderGoalOnFullDisk();
  await pressButton('Save');
  expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test('a write that fails in a dialog shows its error there and opens no second modal', async () => {
  await renderGoalOnFullDisk();
  await pressButton('Delete goal');
  await pressButton('Delete');
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.queryByText(DIALOG_TITLE, { includeHiddenElements: true })).toBeNull();
});
