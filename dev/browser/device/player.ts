import type { Player } from '../../../src/types';
import type { Store } from './store';

/** Each sound is an audio element in the document for as long as it is held. */
export const createPlayer = (store: Store): Player => ({
  async play(path, onEnd) {
    // Asking first keeps a 404 out of the console.
    if ((await store.remote('size')(path)) === null) {
      throw new Error(`There is no file at ${path}.`);
    }
    const audio = document.body.appendChild(new Audio(store.urlOf(path)));

    function release() {
      audio.onended = audio.onerror = null;
      audio.removeAttribute('src');
      // Loading nothing closes the connection, of which a page has only six.
      audio.load();
      audio.remove();
    }

    try {
      await audio.play();
    } catch (error) {
      release();
      throw error;
    }
    audio.onended = audio.onerror = () => onEnd(audio.ended);
    return { positionMs: async () => audio.currentTime * 1000, release };
  },
});
