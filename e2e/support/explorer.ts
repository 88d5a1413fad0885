import type { Locator } from '@playwright/test';

import type { Driver } from './driver';

const CONTROLS =
  ':is(button, [role="button"], [role="radio"], [role="switch"], [role="checkbox"])' +
  ':not([aria-disabled="true"], [aria-hidden="true"], [aria-hidden="true"] *):visible';
const WAYS_OUT = /(done|cancel|home|back)$/;
/** These are left until last, in this order, since they take away what there is to find. */
const LATE = [/hidden/, /save|confirm/, /undo/, /redo/, /delete|clear/, WAYS_OUT, /^lock/];
const MOST_STEPS = 12;
const MOST_EMPTY_ROUNDS = 3;

/** Runs in the page. Controls that differ only by a number are one family. */
function describePage(controls: Element[]) {
  const plain = (text?: string | null) => (text ?? '').replace(/\d[\d.]*/g, 'N');
  const onShow = (selector: string) =>
    [...document.querySelectorAll(selector)].find((element) => !element.closest('[aria-hidden="true"]'));
  const dialog = onShow('[role="dialog"]')?.getAttribute('aria-label');
  return {
    editing: !!document.querySelector('[data-testid="editing"]'),
    // Each screen on the stack has a lock.
    depth: document.querySelectorAll('[data-testid="lock"]').length,
    screen: dialog ? `[${plain(dialog)}]` : plain(onShow('h1')?.textContent).replace('Side page', 'Cell'),
    families: controls.map((control) =>
      plain(control.getAttribute('data-testid') ?? control.getAttribute('aria-label') ?? control.textContent),
    ),
  };
}

export interface Expedition {
  /** Opens the app afresh, with the same stories. */
  start(): Promise<void>;
  /** Matched against a control's name, such as "Settings › back", or "[Rename] › save" in a dialog. */
  skips: RegExp;
  /** The families that lead somewhere else when held. */
  holds?: RegExp;
  /** Must press the control, and wait for what that does. */
  visit(control: Locator, name: string): Promise<void>;
  /** The same for a control that only lies on the way. */
  pass(control: Locator, isHeld: boolean): Promise<unknown>;
}

/** A screen at one depth of the stack: the controls that it had when last seen, and where they have led. */
interface Place {
  names: string[];
  ways: Map<string, string>;
}

/** The control to press next, on the shortest way to one that has not been visited. */
function nextFrom(here: string, places: Map<string, Place>, visited: Set<string>): string | undefined {
  const firstSteps = new Map<string, string | undefined>([[here, undefined]]);
  for (const [place, firstStep] of firstSteps) {
    const { ways, names = [] } = places.get(place) ?? {};
    const fresh = names.find((name) => !visited.has(name));
    if (fresh) return firstStep ?? fresh;
    for (const [name, to] of ways ?? [])
      if (names.includes(name) && !firstSteps.has(to)) firstSteps.set(to, firstStep ?? name);
  }
}

/**
 * Finds every screen and dialog by pressing what it sees, and visits the first and the last control of each
 * family there. Gives the names of those that it visited.
 */
export async function explore(app: Driver, { start, skips, holds, visit, pass }: Expedition) {
  const visited = new Set<string>();
  const places = new Map<string, Place>();
  /** Where each control led when it was first pressed, before later edits could change that. */
  const firstWays: { place: Place; name: string; to: string }[] = [];
  const all = app.page.locator(CONTROLS);
  const lateness = (family: string) => LATE.findIndex((pattern) => pattern.test(family));

  async function look() {
    const { editing, depth, screen, families } = await all.evaluateAll(describePage);
    const controls = new Map<string, { index: number; isHeld?: boolean }>();
    for (const family of [...new Set(families)].sort((a, b) => lateness(a) - lateness(b))) {
      if (skips.test(`${screen} › ${family}`)) continue;
      const [first, last] = [families.indexOf(family), families.lastIndexOf(family)];
      controls.set(`${screen} › ${family}`, { index: first });
      if (last !== first) controls.set(`${screen} › last ${family}`, { index: last });
      if (holds?.test(family)) controls.set(`${screen} › held ${family}`, { index: first, isHeld: true });
    }
    const id = `${editing} ${depth} ${screen}`;
    const place: Place = places.get(id) ?? { names: [], ways: new Map() };
    place.names = [...controls.keys()];
    places.set(id, place);
    return { editing, id, place, controls };
  }

  // A round ends at a dead end or at the lock, and the next begins afresh, until they find nothing new.
  for (let emptyRounds = 0; emptyRounds <= MOST_EMPTY_ROUNDS; emptyRounds += 1) {
    await start();
    for (const { place, name, to } of firstWays) {
      place.names.push(name);
      place.ways.set(name, to);
    }
    let here = await look();
    for (let steps = 0; steps < MOST_STEPS; steps += 1) {
      const { place } = here;
      const untriedWayOut = place.names.find((way) => WAYS_OUT.test(way) && !place.ways.has(way));
      const name = nextFrom(here.id, places, visited) ?? untriedWayOut ?? '';
      const { index, isHeld = false } = here.controls.get(name) ?? {};
      if (index === undefined) break;
      if (!visited.has(name)) steps = emptyRounds = 0;
      await (isHeld || visited.has(name) ? pass(all.nth(index), isHeld) : visit(all.nth(index), name));
      visited.add(name);
      const next = await look();
      if (next.editing !== here.editing) break;
      if (!place.ways.has(name)) firstWays.push({ place, name, to: next.id });
      place.ways.set(name, next.id);
      here = next;
    }
  }
  return [...visited];
}
