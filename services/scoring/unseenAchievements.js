import { createPersistedStore } from '../platform/persistedStore.js';

/**
 * Keeps each level and badge until a screen has displayed it, because an upload can finish long
 * after its summary was closed. `store.achievements` has `{ activityId, level, badgeCount }`.
 */
export async function createUnseenAchievements(platform, { recorder }) {
  const store = await createPersistedStore(platform, 'unseen-achievements', { achievements: [] });
  const listOthers = (id) =>
    store.getState().achievements.filter(({ activityId }) => activityId !== id);

  function addAchievement({ id, newLevel, newBadges = [], newCollectionBadges = [] }) {
    const badgeCount = newBadges.length + newCollectionBadges.length;
    if (!newLevel && badgeCount === 0) return;
    store.setState({
      achievements: [...listOthers(id), { activityId: id, level: newLevel, badgeCount }],
    });
  }

  platform.addCleanup(recorder.onActivityScored(addAchievement));
  return {
    store,
    markSeen: (activityId) => store.setState({ achievements: listOthers(activityId) }),
    markAllSeen: () => store.setState({ achievements: [] }),
  };
}
