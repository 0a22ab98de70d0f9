import { useState } from 'react';

export const VideoView = 'VideoView';

class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  #statusListeners = new Set();

  constructor(uri) {
    this.uri = uri;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(_eventName, listener) {
    this.#statusListeners.add(listener);
    return { remove: () => this.#statusListeners.delete(listener) };
  }

  emitStatus(status) {
    this.status = status;
    this.#statusListeners.forEach((listener) => listener({ status }));
  }
}

export const useVideoPlayer = (uri) => useState(() => new FakeVideoPlayer(uri))[0];
