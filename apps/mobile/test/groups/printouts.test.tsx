import { COURSE } from '@money-quests/course';
import { simulateAttempt } from '@money-quests/server/test/attempts';
import { createCheckUpReview } from '@money-quests/server/test/simulated-group';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Papa from 'papaparse';
import { formatRecoveryCode } from '@/features/account/recovery-code/recovery-code-sign';
import { printHtml } from '@/platform/print';
import { ACTIVITIES } from '../drivers/course-lookup';
import { fillField, PIN, pressButton, renderAsLearner } from '../support';
import { createGroupFixture, JOIN_CODE } from './fixtures';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MARKUP_NAME = '</title><img src=x> $& "A/B"';
const ESCAPED_NAME = '&#60;/title&#62;&#60;img src=x&#62; $&#38; &#34;A/B&#34;';

async function printDocument(buttonName: string): Promise<string> {
  jest.mocked(printAsync).mockClear();
  await pressButton(buttonName);
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  return jest.mocked(printAsync).mock.lastCall![0].html!;
}

async function saveFile(buttonName: string): Promise<File> {
  jest.mocked(shareAsync).mockClear();
  await pressButton(buttonName);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function extractText(html: string): string {
  return html
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code));
}

/** The one member scored 30 and then 100, and got debt right in the second check-up only. */
async function renderGroup({ groupName = 'Tuesday club', nickname = 'Maple_Fox' } = {}) {
  const { addMember, renderDashboard } = await createGroupFixture(groupName);
  const member = await addMember(nickname, [30, 100]);
  await member.store.pushReview({ body: createCheckUpReview('before', []) });
  await member.store.pushReview({ body: createCheckUpReview('after', ['debt']) });
  await renderDashboard();
}

describe('the CSV file', () => {
  async function exportRows() {
    const text = await (await saveFile('Export CSV')).text();
    const rows = Papa.parse<string[]>(text, { delimiter: ',' }).data;
    const firstMember = Object.fromEntries(rows[0].map((name, index) => [name, rows[1][index]]));
    return { rows, firstMember };
  }

  test('has best and first-try scores, and an empty cell where nothing was attempted', async () => {
    await renderGroup();
    expect((await exportRows()).firstMember).toMatchObject({
      Nickname: 'Maple_Fox',
      'Quiz best': '100',
      'Quiz first try': '30',
      'Tracking spending (first try)': '30',
      'Borrowing (best)': '',
    });
  });

  test('has the check-up figures and how many took both', async () => {
    await renderGroup();
    const { rows } = await exportRows();
    expect(rows).toContainEqual(['Members who took both check-ups', '1']);
    expect(rows).toContainEqual(['Managing debt', '0', '100']);
  });

  test('names the activity on which a member is stuck', async () => {
    const { addMember, renderDashboard } = await createGroupFixture();
    await addMember('Maple_Fox', [30, 40]);
    await renderDashboard();
    expect((await exportRows()).firstMember['Stuck on']).toBe('Help Wanted');
  });

  test.each(['007', '1e5', 'TRUE'])('keeps the nickname %s as text', async (nickname) => {
    await renderGroup({ nickname });
    expect((await exportRows()).firstMember.Nickname).toBe(`'${nickname}`);
  });

  test('has a name without the path separators of the group name', async () => {
    await renderGroup({ groupName: '../7A: "B"' });
    expect((await saveFile('Export CSV')).name).toMatch(/^money-quests-7A-B-[\d-]{10}\.csv$/);
  });
});

describe('the printed report', () => {
  test('has the best and first-try scores of each member', async () => {
    await renderGroup();
    expect(extractText(await printDocument('Print report'))).toContain('Maple_Fox 100 / 30');
  });

  test('has the check-up figures and how many took both', async () => {
    await renderGroup();
    const text = extractText(await printDocument('Print report'));
    expect(text).toContain('1 of 1 member took both check-ups.');
    expect(text).toContain('Managing debt 0% 100%');
  });

  test('escapes markup in the group name', async () => {
    await renderGroup({ groupName: MARKUP_NAME });
    const html = await printDocument('Print report');
    expect(html).toContain(`<h1>${ESCAPED_NAME}</h1>`);
    expect(html).not.toContain('<img');
  });

  test('omits the join code', async () => {
    await renderGroup();
    expect(await printDocument('Print report')).not.toContain(JOIN_CODE);
  });
});

test.each(COURSE.quests)('the printed guide of Quest $id has every part', async ({ id, guide }) => {
  await renderAsLearner(`/guides/${id}`);
  const text = extractText(await printDocument('Print guide'));
  const expectedTexts = [
    ...guide.aims,
    ...guide.plan.map((item) => item.text),
    ...guide.discussionQuestions,
    ...guide.offlineActivity.steps,
  ];
  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
});

describe('the recovery card', () => {
  async function revealRecoveryCode() {
    const { learner } = await renderAsLearner('/profile');
    await pressButton(/^Recovery code/);
    await fillField('PIN', PIN);
    await pressButton('Show code');
    return `${learner.nickname} ${formatRecoveryCode(learner.recoveryCode)}`;
  }

  test('prints with the nickname and code', async () => {
    const expectedText = await revealRecoveryCode();
    expect(extractText(await printDocument('Print'))).toContain(expectedText);
  });

  test('is saved with the nickname and code', async () => {
    const expectedText = await revealRecoveryCode();
    expect(extractText(await (await saveFile('Download card')).text())).toContain(expectedText);
  });
});

describe('the certificate', () => {
  test('is locked until the course is completed', async () => {
    await renderAsLearner('/certificate');
    expect(await screen.findByText('Not yet')).toBeOnTheScreen();
  });

  test('prints the typed name as text', async () => {
    const { addMember, renderAs } = await createGroupFixture();
    const learner = await addMember();
    for (const activity of ACTIVITIES)
      await learner.store.pushProgress({ body: simulateAttempt(activity) });
    await renderAs(learner, '/home');

    await pressButton('Get your certificate');
    await fillField('Name to print (optional)', MARKUP_NAME);

    expect(await printDocument('Print or save as PDF')).toContain(ESCAPED_NAME);
  });
});

test('closing the print dialog on iOS is not an error', async () => {
  const error = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(error);
  await expect(printHtml('<html></html>')).resolves.toBeUndefined();
});

test('a failed print job shows an inline error', async () => {
  await renderAsLearner('/guides/1');
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('no print service'));
  await pressButton('Print guide');
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
