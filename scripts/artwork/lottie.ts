// Builders for the subset of the Lottie JSON format that the iOS, Android and browser players share.

export type Point = [x: number, y: number];
export type LottieNode = Record<string, unknown>;

const FRAMES_PER_SECOND = 60;
const OUTLINE_COLOR = '#1B2233';

/** Cubic Bézier control points: `o` leaves a keyframe and `i` enters the next one. */
const EASINGS = {
  linear: { o: { x: 0.3, y: 0.3 }, i: { x: 0.7, y: 0.7 } },
  easeIn: { o: { x: 0.5, y: 0.1 }, i: { x: 0.85, y: 0.7 } },
  easeOut: { o: { x: 0.1, y: 0.7 }, i: { x: 0.4, y: 0.95 } },
};

export interface Keyframe {
  frame: number;
  value: number[];
  easing?: keyof typeof EASINGS;
}

function createStaticProperty(value: unknown): LottieNode {
  return { a: 0, k: value };
}

function createProperty(keyframes: Keyframe[] | undefined, defaultValue: unknown): LottieNode {
  if (!keyframes) return createStaticProperty(defaultValue);
  return {
    a: 1,
    k: keyframes.map(({ frame, value, easing = 'linear' }) => ({
      t: frame,
      s: value.map(Math.round),
      ...EASINGS[easing],
    })),
  };
}

function createColor(hexColor: string): LottieNode {
  const channels = [1, 3, 5].map(
    (offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255,
  );
  return createStaticProperty([...channels.map((channel) => Number(channel.toFixed(3))), 1]);
}

export function createCircle(diameter: number): LottieNode {
  return {
    ty: 'el',
    d: 1,
    p: createStaticProperty([0, 0]),
    s: createStaticProperty([diameter, diameter]),
  };
}

export function createPolygon(vertices: Point[]): LottieNode {
  const tangents = vertices.map(() => [0, 0]);
  return { ty: 'sh', ks: createStaticProperty({ c: true, v: vertices, i: tangents, o: tangents }) };
}

export function createFilledShape(
  geometry: LottieNode,
  color: string,
  outlineWidth = 0,
): LottieNode {
  const opacity = createStaticProperty(100);
  const origin = createStaticProperty([0, 0]);
  const outline = {
    ty: 'st',
    c: createColor(OUTLINE_COLOR),
    o: opacity,
    w: createStaticProperty(outlineWidth),
    lc: 2,
    lj: 2,
  };
  const fill = { ty: 'fl', c: createColor(color), o: opacity, r: 1 };
  const transform = {
    ty: 'tr',
    p: origin,
    a: origin,
    s: createStaticProperty([100, 100]),
    r: createStaticProperty(0),
    o: opacity,
  };
  return { ty: 'gr', it: [geometry, ...(outlineWidth > 0 ? [outline] : []), fill, transform] };
}

export interface Layer {
  /** From front to back. */
  shapes: LottieNode[];
  /** Defaults to the centre of the animation. */
  position?: Keyframe[];
  scalePercent?: Keyframe[];
  rotationDegrees?: Keyframe[];
  opacityPercent?: Keyframe[];
}

interface AnimationOptions {
  width: number;
  height: number;
  frameCount: number;
  /** From front to back. */
  layers: Layer[];
}

export function createAnimation({
  width,
  height,
  frameCount,
  layers,
}: AnimationOptions): LottieNode {
  const shapeLayers = layers.map((layer, index) => ({
    ty: 4,
    ind: index + 1,
    nm: `layer-${index + 1}`,
    sr: 1,
    st: 0,
    ip: 0,
    // Players hide a layer on its out point, so it lies after the final frame.
    op: frameCount + 1,
    ks: {
      a: createStaticProperty([0, 0]),
      p: createProperty(layer.position, [width / 2, height / 2]),
      s: createProperty(layer.scalePercent, [100, 100]),
      r: createProperty(layer.rotationDegrees, 0),
      o: createProperty(layer.opacityPercent, 100),
    },
    shapes: layer.shapes,
  }));
  return {
    v: '5.7.0',
    fr: FRAMES_PER_SECOND,
    ip: 0,
    op: frameCount,
    w: width,
    h: height,
    ddd: 0,
    assets: [],
    layers: shapeLayers,
  };
}
