import { useState } from 'react';

export const VideoView = 'VideoView';

class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  #statusListeners = new Set();

  constructor(uri) {
    this.uri = uri;
  }

  play() {
    this.playing = true;
  }

  seekBy(seconds) {
    this.currentTime += seconds;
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
