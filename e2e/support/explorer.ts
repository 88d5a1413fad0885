import type { Locator } from '@playwright/test';

import type { Driver } from './driver';

const CONTROLS =
  ':is(button, [role="button"], [role="radio"], [role="switch"], [role="checkbox"])' +
  ':not([aria-disabled="true"], [aria-hidden="true"], [aria-hidden="true"] *):visible';
/** These are left until last, in this order, since they take away what there is to find. */
const LATE = [/hidden/, /save|confirm/, /undo/, /redo/, /delete|clear/, /done|cancel|home|back/, /^lock/];
const MOST_STEPS = 12;

/** Runs in the page. A place is a screen or a dialog, and controls that differ only by number are one family. */
function describePage(controls: Element[]) {
  const plain = (text?: string | null) => (text ?? '').replace(/\d+/g, 'N');
  const onShow = (selector: string) =>
    [...document.querySelectorAll(selector)].find((element) => !element.closest('[aria-hidden="true"]'));
  const mode = document.querySelector('[data-testid="editing"]') ? 'editing' : 'locked';
  const depth = document.querySelectorAll('[data-testid="lock"]').length;
  const dialog = onShow('[role="dialog"]')?.getAttribute('aria-label');
  return {
    place: `${mode} ${depth} ${dialog ? 'dialog' : 'screen'}: ${plain(dialog ?? onShow('h1')?.textContent)}`,
    families: controls.map((control) =>
      plain(control.getAttribute('data-testid') ?? control.getAttribute('aria-label') ?? control.textContent),
    ),
  };
}

interface Plan {
  /** Opens the app afresh, at the first place. */
  start(): Promise<void>;
  skips: RegExp;
  /** Must press the control, and wait for what that does. */
  visit(control: Locator, name: string): Promise<void>;
  rest(): Promise<unknown>;
}

/**
 * Finds every place by pressing what it sees, and visits the first and the last control of each family there.
 * Gives the names of those that it visited.
 */
export async function explore(app: Driver, { start, skips, visit, rest }: Plan): Promise<string[]> {
  const visited = new Set<string>();
  /** For each place, where its controls lead, and which it had when last seen. */
  const places = new Map<string, { ways: Map<string, string>; names: string[] }>();
  const all = app.page.locator(CONTROLS);
  const lateness = (family: string) => LATE.findIndex((pattern) => pattern.test(family));

  async function look() {
    const { place, families } = await all.evaluateAll(describePage);
    const controls = new Map<string, Locator>();
    for (const family of [...new Set(families)].sort((a, b) => lateness(a) - lateness(b))) {
      if (skips.test(family)) continue;
      const [first, last] = [families.indexOf(family), families.lastIndexOf(family)];
      controls.set(`${place} › ${family}`, all.nth(first));
      if (last !== first) controls.set(`${place} › last ${family}`, all.nth(last));
    }
    const ways = places.get(place)?.ways ?? new Map<string, string>();
    places.set(place, { ways, names: [...controls.keys()] });
    return { place, controls, ways };
  }

  /** The control to press next, on the shortest way to one that has not been visited. */
  function nextFrom(here: string): string | undefined {
    const firstSteps = new Map<string, string | undefined>([[here, undefined]]);
    for (const [place, firstStep] of firstSteps) {
      const { ways, names = [] } = places.get(place) ?? {};
      const fresh = names.find((name) => !visited.has(name));
      if (fresh) return firstStep ?? fresh;
      for (const [name, to] of ways ?? [])
        if (names.includes(name) && !firstSteps.has(to)) firstSteps.set(to, firstStep ?? name);
    }
  }

  // A round ends at a dead end, and the next begins afresh, until one finds nothing new.
  for (let found = -1; found < visited.size;) {
    found = visited.size;
    await start();
    let here = await look();
    const [mode = ''] = here.place.split(' ');
    for (let steps = 0; steps < MOST_STEPS && here.place.startsWith(mode); steps += 1) {
      const name = nextFrom(here.place) ?? '';
      const control = here.controls.get(name);
      if (!control) break;
      if (visited.has(name)) await app.tap(control).then(rest);
      else {
        await visit(control, name);
        visited.add(name);
        steps = 0;
      }
      const { ways } = here;
      here = await look();
      if (here.place.startsWith(mode)) ways.set(name, here.place);
    }
  }
  return [...visited];
}
