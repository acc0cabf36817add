import { MAX_SIGNATURE_PATH_LENGTH } from './limits';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 260;

export interface Point {
  x: number;
  y: number;
}

/** Converts a position on a pad that is `padWidth` wide to the signature's view box. */
export function scalePoint({ x, y }: Point, padWidth: number): Point {
  const scale = SIGNATURE_WIDTH / padWidth;
  const clamp = (value: number, maximum: number) =>
    Math.min(maximum, Math.max(0, Math.round(value * scale)));
  return { x: clamp(x, SIGNATURE_WIDTH), y: clamp(y, SIGNATURE_HEIGHT) };
}

/** A stroke starts as a line of zero length, which a round line cap draws as a dot. */
export function startStroke(path: string, { x, y }: Point): string {
  return appendCommands(path, `M${x} ${y}L${x} ${y}`);
}

export function extendStroke(path: string, { x, y }: Point): string {
  const command = `L${x} ${y}`;
  return path.endsWith(command) ? path : appendCommands(path, command);
}

function appendCommands(path: string, commands: string): string {
  return path.length + commands.length > MAX_SIGNATURE_PATH_LENGTH ? path : path + commands;
}
