import type { Page } from '@playwright/test';

import { createDraft, createDraftEntries, createLongBody, DRAFT_BODY } from '@test/drafts';

import { expect, getButton, getText, launchApp, pressButton, pressTab, test } from '../support/app';
import { getBodyInput, openDraft, selectBodyRange } from '../support/editor';

async function launchWithDraft(page: Page, body: string) {
  await launchApp(page, { storedEntries: createDraftEntries([createDraft({ body })]) });
  await openDraft(page, 'Low Water');
}

/** The selection, and the viewport y of its last line, measured on a copy of the input. */
function readSelection(page: Page) {
  return getBodyInput(page).evaluate((input: HTMLTextAreaElement) => {
    const copy = input.cloneNode() as HTMLTextAreaElement;
    copy.value = input.value.slice(0, input.selectionEnd);
    copy.style.cssText += `position: fixed; width: ${input.clientWidth}px`;
    input.after(copy);
    const y = input.getBoundingClientRect().top + copy.scrollHeight;
    copy.remove();
    return { start: input.selectionStart, end: input.selectionEnd, y };
  });
}

async function expectSelectionInView(page: Page) {
  const header = (await getButton(page, 'More').boundingBox())!;
  const footer = (await getButton(page, 'Analyse').boundingBox())!;
  await expect(async () => {
    const { y } = await readSelection(page);
    expect(y).toBeGreaterThan(header.y + header.height);
    expect(y).toBeLessThan(footer.y);
  }).toPass({ timeout: 20_000 });
}

test('a writer goes from the prompt to a draft, and finds it after a restart', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, /^Today’s prompt/);
  await page.getByRole('radio', { name: 'Guilt' }).click();
  await pressButton(page, 'Begin');
  await expect(getBodyInput(page)).toBeFocused();
  await page.keyboard.type('The púca lifted the latch.');
  await page.getByRole('textbox', { name: 'Title' }).fill('The Latch');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Continue writing')).toBeVisible();

  await page.reload();
  await pressTab(page, 'Write');
  await page.getByRole('searchbox').fill('PUCA');
  await expect(getText(page, '1 matching draft')).toBeVisible();
  await openDraft(page, 'The Latch');
  await expect(getBodyInput(page)).toHaveValue('The púca lifted the latch.');
  await expect(getButton(page, /^Guilt\./)).toBeVisible();
});

test('stale_offsets_after_edit: a finding deep in a long draft is selected and in view', async ({
  page,
}) => {
  const body = `${createLongBody(1700)}\n\n${DRAFT_BODY}\n\n${createLongBody(300)}`;
  const editedBody = `Prologue.\n\n${body}`;
  const start = editedBody.indexOf('eerie silence');

  async function fixFinding() {
    await pressButton(page, /^Fix in draft.*eerie silence/);
    await expect(getBodyInput(page)).toBeFocused();
    await expectSelectionInView(page);
    expect(await readSelection(page)).toMatchObject({ start, end: start + 'eerie silence'.length });
  }

  await launchWithDraft(page, body);
  await pressButton(page, 'Analyse');
  await pressButton(page, /^Paragraphs 31 to/);
  await pressButton(page, 'Submit');
  await expect(getButton(page, /^Fix in draft.*eerie silence/)).toBeVisible();
  await pressButton(page, 'Back');
  await getBodyInput(page).fill(editedBody);

  await test.step('in the editor that is already open', async () => {
    await pressButton(page, 'Findings');
    await fixFinding();
  });

  await test.step('from the saved analysis after a restart', async () => {
    await page.reload();
    await pressTab(page, 'Write');
    await pressTab(page, 'Analyses');
    await getText(page, /^On day 31/).click();
    await fixFinding();
  });

  await page.keyboard.type('odour');
  await expect(getBodyInput(page)).toHaveValue(editedBody.replace('eerie silence', 'odour'));
});

test('autosave_preserves_selection: the caret and scroll position survive three saves', async ({
  page,
}) => {
  const body = createLongBody(1000);
  await launchWithDraft(page, body);
  await selectBodyRange(page, body.indexOf('On day 2 '));
  await getBodyInput(page).evaluate((input) => input.scrollIntoView());
  for (const word of ['Salt. ', 'Iron. ', 'Ash. ']) {
    await page.keyboard.type(word);
    const expectedSelection = await readSelection(page);
    await expect(getText(page, /· Saved/)).toBeVisible();
    expect(await readSelection(page)).toEqual(expectedSelection);
  }
  await expect(getBodyInput(page)).toHaveValue(
    body.replace('On day 2 ', 'Salt. Iron. Ash. On day 2 '),
  );
});

test('long_draft_input_latency: 200 fast keystrokes in 10,000 words arrive in order', async ({
  page,
}) => {
  const body = createLongBody(10_000);
  const typedText = ' The lamp went out. '.repeat(10);
  await launchWithDraft(page, body);
  await selectBodyRange(page, body.length);
  await page.keyboard.type(typedText);
  await expect(getBodyInput(page)).toHaveValue(body + typedText);
  await expect(getText(page, /^10,040 words/)).toBeVisible();
});

test('caret_visible_above_keyboard: the caret stays in view in the height that a keyboard leaves', async ({
  page,
}) => {
  const body = createLongBody(500);
  await launchWithDraft(page, body);
  await page.setViewportSize({ width: 360, height: 340 });
  await selectBodyRange(page, body.length);
  await page.keyboard.type('\n\nThe lamp went out.\nHe lit it.');
  await expectSelectionInView(page);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('scroll_does_not_focus_input: a drag over the text only scrolls', async ({ page }) => {
    await launchWithDraft(page, createLongBody(3000));
    const session = await page.context().newCDPSession(page);
    for (let y = 650; y >= 150; y -= 50) {
      const type = y === 650 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 200, y }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByRole('textbox', { name: 'Title' })).not.toBeInViewport();
    await expect(getBodyInput(page)).not.toBeFocused();
  });
});
