import { tracksOf } from '@/document/animation';
import type { Keyframe, Project, StudioDocument } from '@/document/model';

type Timing = Pick<Project, 'fps' | 'frameStart'>;

const holds = (key: Keyframe): boolean =>
  key.easing === 'constant' || key.property === 'visibility';

function retimeTrack(
  track: readonly Keyframe[],
  exactFrame: (key: Keyframe) => number,
): Keyframe[] {
  const frameOf = (key: Keyframe): number => Math.round(exactFrame(key));
  const miss = (key: Keyframe): number => Math.abs(exactFrame(key) - frameOf(key));
  const first = track[0];
  const last = track[track.length - 1];

  const winners = new Map<number, Keyframe>();
  for (const key of track) {
    const rival = winners.get(frameOf(key));
    // A held value lasts until the next key, so of those only the latest leaves the right state.
    if (!rival || key === last || holds(rival) || holds(key) || miss(key) < miss(rival))
      winners.set(frameOf(key), key);
  }

  const start = frameOf(first);
  const displaced = winners.get(start) ?? first;
  winners.set(start, first);
  const mustSurvive = displaced === last || holds(first) || holds(displaced);
  if (displaced !== first && mustSurvive && !winners.has(start + 1))
    winners.set(start + 1, displaced);
  return Array.from(winners, ([frame, key]) => ({ ...key, frame }));
}

/** The keys at the same times in seconds, to the nearest frame of another timeline. */
export function retime(
  keyframes: StudioDocument['keyframes'],
  from: Timing,
  to: Timing,
): Keyframe[] {
  const exactFrame = (key: Keyframe): number =>
    to.frameStart + ((key.frame - from.frameStart) * to.fps) / from.fps;
  return tracksOf(keyframes).flatMap(track => retimeTrack(track, exactFrame));
}
