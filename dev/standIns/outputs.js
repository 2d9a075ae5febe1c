export const createHapticsStandIn = ({ outputLog }) => ({
  playFeedback: async (pattern) => outputLog.addEntry({ kind: 'haptic', text: pattern }),
});

export const createSpeechStandIn = ({ device, outputLog }) => ({
  async speakText(text, options) {
    if (!device.getState().isSpeechAvailable)
      throw new Error('The text-to-speech engine is unavailable.');
    outputLog.addEntry({ kind: 'speech', text, language: options?.language });
  },
  stopSpeech: async () => outputLog.addEntry({ kind: 'system', text: 'Stopped speech' }),
});

async function downloadFile({ fileName, mimeType, text, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes ?? text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const createSharingStandIn = ({ outputLog }) => ({
  copyText: async (text) => outputLog.addEntry({ kind: 'clipboard', text }),
  shareText: async (text) => outputLog.addEntry({ kind: 'share', text }),
  shareFile: downloadFile,
  async shareStreamedFile({ fileName, mimeType, writeContent }) {
    const chunks = [];
    await writeContent((text) => chunks.push(text));
    await downloadFile({ fileName, mimeType, text: chunks.join('') });
  },
  deleteSharedFiles: async () =>
    outputLog.addEntry({ kind: 'system', text: 'Deleted shared files' }),
});
