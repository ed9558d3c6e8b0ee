import type { Microphone } from '@/src/services/audio/audioDevice';

const BUFFER_FRAMES = 2048;

/** Processing meant for speech would treat a held note as noise. */
function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/**
 * Stands in for the recorder that the audio library lacks in a browser. To hear a file, start
 * Chromium with `--use-fake-device-for-media-stream --use-file-for-fake-audio-capture=note.wav`.
 */
export const browserMicrophone: Microphone = {
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },

  async start(onSamples, onLost) {
    const stream = await openStream();
    stream.getTracks().forEach((track) => track.addEventListener('ended', onLost));
    const context = new AudioContext();
    const source = context.createMediaStreamSource(stream);
    // Unlike a worklet, a script processor needs no file of its own from the bundler.
    const processor = context.createScriptProcessor(BUFFER_FRAMES, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onSamples(inputBuffer.getChannelData(0).slice(), inputBuffer.sampleRate);
    // It runs only while connected to the speakers, to which it sends silence.
    source.connect(processor).connect(context.destination);

    return {
      stop() {
        source.disconnect(processor);
        closeStream(stream);
        return context.close();
      },
    };
  },
};
