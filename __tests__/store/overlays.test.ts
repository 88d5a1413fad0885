import { launch } from '../support/test-app';

it('the locked app’s dialog closes within 30 s, however often it is touched', async () => {
  const { app, clock, state } = await launch();
  app.overlays.openSheet({ kind: 'unlock' });
  for (let second = 0; second < 28; second += 1) {
    await clock.advance(1000);
    app.overlays.keepSheetAwake();
  }
  expect(state().sheet).toEqual({ kind: 'unlock' });
  await clock.advance(2000);
  expect(state().sheet).toBeNull();
});

it('a retry that works takes down its own problem notice, and no other', async () => {
  const { app, notice } = await launch();
  app.overlays.warn('Nothing was changed', 'save');
  app.overlays.succeeded('export');
  expect(notice()).toBe('Nothing was changed');
  app.overlays.succeeded('save');
  expect(notice()).toBeUndefined();

  app.overlays.notify('Page deleted');
  app.overlays.succeeded('save');
  expect(notice()).toBe('Page deleted');
});

it('a sheet or a question takes down an older notice', async () => {
  const { app, notice } = await launch();
  app.overlays.warn('Nothing was changed');
  app.overlays.openSheet({ kind: 'unlock' });
  expect(notice()).toBeUndefined();
  app.overlays.warn('Nothing was changed');
  app.overlays.ask({ title: 'Delete?', detail: '', confirmLabel: 'Delete', onConfirm: jest.fn() });
  expect(notice()).toBeUndefined();
});
