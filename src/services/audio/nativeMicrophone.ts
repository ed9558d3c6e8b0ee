import { requestRecordingPermissionsAsync } from 'expo-audio';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { Microphone } from './audioDevice';

const BUFFER_FRAMES = 2048;

export const nativeMicrophone: Microphone = {
  async requestPermission() {
    const { granted } = await requestRecordingPermissionsAsync();
    return granted;
  },

  async start(onSamples, onLost) {
    const recorder = new AudioRecorder();

    async function stop(): Promise<void> {
      await recorder.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
    }

    // Asking for the route's own rate spares the samples a conversion.
    const sampleRate = AudioManager.getDevicePreferredSampleRate();
    recorder.onError(onLost);
    const prepared = recorder.onAudioReady(
      { sampleRate, bufferLength: BUFFER_FRAMES, channelCount: 1 },
      ({ buffer, numFrames }) =>
        onSamples(buffer.getChannelData(0).slice(0, numFrames), buffer.sampleRate),
    );
    const started = prepared.status === 'error' ? prepared : await recorder.start();
    if (started.status === 'error') {
      await stop();
      throw new Error(started.message);
    }
    return { stop };
  },
};
