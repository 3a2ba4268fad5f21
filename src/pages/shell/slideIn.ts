import { iosTransitionAnimation, mdTransitionAnimation, type AnimationBuilder } from '@ionic/react';

type Move = Parameters<typeof mdTransitionAnimation>[1];

/** The platform's own transition. Left to itself, Ionic would fetch its code during the first tap. */
export const slideIn: AnimationBuilder = (outlet: HTMLElement, move: Move) => {
  if (move.mode === 'ios') return iosTransitionAnimation(outlet, move);
  const animation = mdTransitionAnimation(outlet, move);
  // Ionic fades in from nothing, which leaves the first frames unreadable.
  return move.direction === 'back' ? animation : animation.from('opacity', 0.7);
};
