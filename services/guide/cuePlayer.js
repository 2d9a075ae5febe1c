import { getVoiceLocale, t } from '../../i18n/index.js';
import { logError, logErrorAs } from '../diagnostics/log.js';

// Every cue uses the same id, so each notification replaces the previous one.
const NOTIFICATION_ID = 'guide';

/**
 * Outputs cues while the `voice` setting is on. A cue is
 * `{ text, language?, hasHaptic?, hasOwnNotification? }`.
 */
export function createCuePlayer({ drivers, settings }) {
  const { speech, haptics, notifications } = drivers;

  async function speakCues(cues) {
    // Queued synchronously, so that a later cue cannot separate a name from its story.
    const outputs = cues.map(({ text, language }) =>
      speech.speakText(text, { language: language || getVoiceLocale() }),
    );
    if (cues.some(({ hasHaptic }) => hasHaptic)) outputs.push(haptics.playFeedback('warning'));
    await Promise.all(outputs);
  }

  async function showCueNotification(cues) {
    const texts = cues.filter((cue) => !cue.hasOwnNotification).map(({ text }) => text);
    if (texts.length === 0) return;
    await notifications.showNotification({
      id: NOTIFICATION_ID,
      channel: 'guide',
      title: t('Your guide'),
      body: texts.join(' '),
      route: { screen: 'Live' },
    });
  }

  /** Never rejects, because a failed cue must not interrupt the recording. */
  async function playCues(cues) {
    if (!settings.getState().voice) return;
    await speakCues(cues)
      .catch((error) => {
        logError('speech-failed', error);
        return showCueNotification(cues);
      })
      .catch(logErrorAs('cue-notification-failed'));
  }

  return {
    playCues,
    stopSpeech: () => speech.stopSpeech().catch(logErrorAs('cue-failed')),
    dismissNotification: () =>
      notifications.dismissNotification(NOTIFICATION_ID).catch(logErrorAs('cue-failed')),
  };
}
