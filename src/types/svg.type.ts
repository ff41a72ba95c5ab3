import type { JSXElementConstructor, PropsWithChildren } from 'react';

type Paint = {
  fill?: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
};

type Canvas = {
  width: number | string;
  height: number | string;
  viewBox: string;
  preserveAspectRatio?: 'none';
  style?: { flexShrink: number };
  'aria-hidden'?: boolean;
};

/** What pictures are drawn with: a browser's own elements, or a library's on a phone. */
export type SvgElements = {
  Svg: 'svg' | JSXElementConstructor<PropsWithChildren<Canvas>>;
  G: 'g' | JSXElementConstructor<PropsWithChildren<Paint>>;
  Path: 'path' | JSXElementConstructor<Paint & { d: string }>;
  Circle: 'circle' | JSXElementConstructor<Paint & { r: number }>;
};
