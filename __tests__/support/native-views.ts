import { screen } from '@testing-library/react-native';

import { lineageOf, type PressView } from '@/components/ui/presses/press-target';

import { sketchedBounds } from './sketched-layout';

type Drawn = typeof screen.UNSAFE_root;

/** The element that React Native gives for a view, which Jest's own stand-in lacks. */
export interface NativeView extends PressView {
  readonly parentElement: NativeView | null;
  readonly drawn: Drawn;
  readonly tag: number;
}

const views = new WeakMap<Drawn, NativeView>();
let tags = 0;

const isHost = ({ type }: Drawn) => typeof type === 'string';
const hostsIn = (drawn: Drawn): Drawn[] => drawn.findAll(isHost);

function hostAround({ parent }: Drawn): Drawn | null {
  return !parent || isHost(parent) ? parent : hostAround(parent);
}

export function viewOf(drawn: Drawn): NativeView {
  const known = views.get(drawn);
  if (known) return known;
  const element = {
    drawn,
    tag: (tags += 1),
    tagName: `RN:${String(drawn.type)}`,
    getBoundingClientRect: () => sketchedBounds(drawn.props.testID),
    get id() {
      return drawn.props.id ?? '';
    },
    get parentElement() {
      const outer = hostAround(drawn);
      return outer && viewOf(outer);
    },
    get nextElementSibling() {
      const outer = hostAround(drawn);
      const siblings: Drawn[] =
        outer?.findAll((inner: Drawn) => inner !== outer && isHost(inner), { deep: false }) ?? [];
      return siblings[siblings.indexOf(drawn) + 1] ?? null;
    },
    compareDocumentPosition(other: NativeView) {
      const all = hostsIn(screen.UNSAFE_root);
      return all.indexOf(other.drawn) > all.indexOf(drawn) ? 4 : 2;
    },
  };
  // A View's ref is the instance of Jest's stand-in for it.
  const ref = String(drawn.type) === 'View' ? drawn.parent?.instance : null;
  const view: NativeView = Object.defineProperties(ref ?? {}, Object.getOwnPropertyDescriptors(element));
  views.set(drawn, view);
  return view;
}

/** Gives every view that is drawn now its element. */
export const mountedViews = () => hostsIn(screen.UNSAFE_root).map(viewOf);

export const isMounted = (view: NativeView) => lineageOf(view).at(-1)?.drawn === screen.root;
