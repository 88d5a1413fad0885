import { FULL_DEVICE } from '@/__tests__/support/fake-storage';
import { launchForms, type Forms } from '@/__tests__/support/forms';
import { settled } from '@/__tests__/support/manual-clock';
import { LABELS, makeStory } from '@/__tests__/support/stories';
import { cellAt } from '@/__tests__/support/test-app';

const EXITS: [string, (forms: Forms) => void, (forms: Forms) => boolean][] = [
  ['Back', (forms) => forms.back(), ({ state }) => state().screen.name === 'Library'],
  ['the lock', ({ drafts, app }) => drafts.leave(app.lock.leaveEditMode), ({ state }) => !state().editing],
];

describe.each(EXITS)('%s', (_, leave, hasLeft) => {
  it.each([
    ['confirm', true, 'We stayed in'],
    ['discard', true, 'We went out'],
    ['cancel', false, 'We went out'],
  ] as const)('asks, and obeys %s', async (choice, leaves, label) => {
    const forms = await launchForms(makeStory('arrows'));
    forms.openForm();
    forms.typeRow(1, ' We stayed in ');
    leave(forms);
    expect(hasLeft(forms)).toBe(false);
    await forms.answer(choice);
    expect([hasLeft(forms), forms.drafts.hasAny()]).toEqual([leaves, !leaves]);
    expect(forms.savedLabels()[0]).toBe(label);
  });

  it('does not ask when the typing has changed nothing', async () => {
    const forms = await launchForms(makeStory('arrows'));
    forms.openCell(1);
    forms.typeLabel('We went out ');
    leave(forms);
    expect([hasLeft(forms), forms.state().question]).toEqual([true, null]);
  });

  it('stays in the form, with what was typed, when the save fails', async () => {
    const forms = await launchForms(makeStory('arrows'));
    forms.openForm();
    forms.typeRow(1, 'We stayed in');
    forms.storage.setFault(FULL_DEVICE);
    leave(forms);
    await forms.answer('confirm');
    expect(forms.notice()).toBe('Not enough space — nothing was changed.');
    expect([hasLeft(forms), cellAt(forms.draft().now.story, 1).label]).toEqual([false, 'We stayed in']);
  });
});

describe('when the app locks by itself', () => {
  async function keepDraft() {
    const forms = await launchForms(makeStory('arrows'));
    forms.openForm();
    forms.typeTitle('The zoo');
    forms.typeRow(2, 'It rained');
    await forms.lockByItself();
    expect(forms.state()).toMatchObject({ editing: false, question: null });
    await forms.unlock();
    return forms;
  }

  it('the next unlock offers the draft', async () => {
    const forms = await keepDraft();
    expect(forms.savedLabels()).toEqual(LABELS);
    await forms.answer('confirm');
    expect(forms.state().screen).toMatchObject({ name: 'StoryForm', params: { storyId: forms.saved().id } });
  });

  it('a discarded draft does not come back', async () => {
    const forms = await keepDraft();
    await forms.answer('discard');
    forms.openForm();
    expect(forms.draft().now.story).toBe(forms.saved());
  });

  it('the draft overwrites no later title, and follows its cell through a reorder', async () => {
    const forms = await keepDraft();
    const { id } = forms.saved();
    await forms.answer('cancel');
    await forms.app.edits.renameStory(id, 'The farm');
    await forms.app.edits.moveCell(id, cellAt(forms.saved(), 2).id, 1);
    forms.openForm();
    await forms.drafts.save();
    expect(forms.saved().title).toBe('The farm');
    expect(forms.savedLabels().slice(0, 3)).toEqual(['We went out', 'I saw a dog', 'It rained']);
  });

  it('the draft of a deleted story is not offered until the story is restored', async () => {
    const forms = await keepDraft();
    await forms.answer('cancel');
    for (const [edit, isOffered] of [
      [forms.app.edits.deleteStory, false],
      [forms.app.edits.restoreStory, true],
    ] as const) {
      await edit(forms.saved().id);
      forms.app.lock.leaveEditMode();
      await forms.unlock();
      expect(forms.state().question !== null).toBe(isOffered);
    }
  });

  it('a picked word still counts only once', async () => {
    const forms = await launchForms(makeStory('arrows'), [], { wordLearning: true });
    forms.openCell(1);
    forms.typeLabel('friend Zorblat');
    forms.drafts.pickWord('friend');
    await forms.lockByItself();
    await forms.unlock();
    forms.openCell(1);
    await forms.drafts.save();
    await settled();
    expect(forms.state().words).toMatchObject({ friend: { count: 1 }, zorblat: { count: 1 } });
  });
});

describe('Undo and Redo in a form', () => {
  it('take a run of typing as one step', async () => {
    const { drafts, draft, openForm, typeRow } = await launchForms(makeStory('arrows'));
    const rows = () =>
      draft()
        .now.story.line.map(({ label }) => label)
        .slice(0, 2);
    openForm();
    for (const text of ['A', 'A c', 'A cat']) typeRow(1, text);
    typeRow(2, 'It sat');
    drafts.undo();
    drafts.undo();
    expect(rows()).toEqual(LABELS.slice(0, 2));
    drafts.redo();
    expect(rows()).toEqual(['A cat', 'It was sunny']);
  });

  it('go on into saved edits of the same cell, and all the way back', async () => {
    const forms = await launchForms(makeStory('arrows'));
    const label = () => cellAt(forms.draft().now.story, 1).label;
    forms.openCell(1);
    forms.typeLabel('Second');
    await forms.drafts.save();
    forms.openCell(1);
    forms.typeLabel('Third');
    forms.drafts.undo();
    await forms.app.history.undo();
    expect(label()).toBe('We went out');
    await forms.app.history.redo();
    forms.drafts.redo();
    expect(label()).toBe('Third');
  });

  it('leave another story alone from a new story’s form', async () => {
    const forms = await launchForms(makeStory('arrows'));
    await forms.app.edits.renameStory(forms.saved().id, 'The farm');
    forms.openNewStory();
    expect(await forms.app.history.undo()).toBe(false);
    expect(forms.saved().title).toBe('The farm');
  });
});

it('changes nothing that a form draws while it saves, and leaves it with its draft', async () => {
  const forms = await launchForms(makeStory('arrows'));
  forms.openCell(1);
  forms.typeLabel('We stayed in');
  const screensAtNextRender: string[] = [];
  forms.drafts.store.subscribe(() =>
    queueMicrotask(() => screensAtNextRender.push(forms.state().screen.name)),
  );
  await forms.drafts.save();
  expect(screensAtNextRender).toEqual(['Library']);
});

it('saves a new story once, however often Save is pressed, and opens it', async () => {
  const forms = await launchForms(makeStory('pages'));
  forms.openNewStory();
  forms.typeRow(1, 'Hello');
  await forms.drafts.save();
  expect([forms.notice(), forms.draft().problem?.name]).toEqual(['Give the story a title.', 'label']);
  forms.typeTitle('Greetings');
  await Promise.all([forms.drafts.save(), forms.drafts.save()]);
  const titles = Object.values(forms.state().stories).map(({ title }) => title);
  expect(titles).toEqual(['The park', 'Greetings']);
  expect([forms.state().screen.name, forms.notice()]).toEqual(['Player', undefined]);
});

describe('what is typed while Save is writing is saved too', () => {
  async function saveWhile(forms: Forms, typeOn: () => void) {
    forms.storage.watchWrites(jest.fn().mockImplementationOnce(typeOn));
    await forms.drafts.save();
  }

  it('in a new story, which is added once', async () => {
    const forms = await launchForms(makeStory('swipe'));
    forms.openNewStory();
    forms.typeTitle('Greetings');
    forms.typeRow(1, 'Hello ');
    await saveWhile(forms, () => forms.typeRow(1, 'Hello there'));
    const firstLabels = Object.values(forms.state().stories).map((story) => cellAt(story, 1).label);
    expect([firstLabels, forms.state().screen.name]).toEqual([['We went out', 'Hello there'], 'Player']);
  });

  it('on a new page, which keeps the mask that the plan gave it', async () => {
    const forms = await launchForms(makeStory('arrows'));
    await forms.app.masks.startPlan(forms.saved().id, 'fade');
    forms.openNewPage();
    forms.typeLabel('By');
    await saveWhile(forms, () => forms.typeLabel('Bye'));
    expect(forms.saved().line.slice(8)).toMatchObject([{ label: 'Bye', dimOpacity: 0.7 }]);
  });

  it('or stays in the form if it cannot be', async () => {
    const forms = await launchForms(makeStory('arrows'));
    forms.openCell(1);
    forms.typeLabel('a'.repeat(80));
    await saveWhile(forms, () => forms.typeLabel('a'.repeat(81)));
    expect([forms.savedLabels()[0]?.length, cellAt(forms.draft().now.story, 1).label.length]).toEqual([
      80, 81,
    ]);
    expect(forms.notice()).toMatch(/^Too long/);
  });
});

it.each([
  ['changed', (forms: Forms) => forms.typeLabel('B')],
  ['left', (forms: Forms) => forms.back()],
])('takes a refusal down once the form is %s', async (_, goOn) => {
  const forms = await launchForms(makeStory('arrows'));
  forms.openNewPage();
  await forms.drafts.save();
  expect(forms.notice()).toMatch(/^A new page needs/);
  goOn(forms);
  expect(forms.notice()).toBeUndefined();
});

it('Save and next takes the player along', async () => {
  const forms = await launchForms(makeStory('arrows'));
  forms.app.player.show(forms.saved().id);
  forms.openCell(1);
  await forms.drafts.saveAndNext(() => undefined);
  expect(forms.app.player.currentView()?.cell?.label).toBe('It was sunny');
});
