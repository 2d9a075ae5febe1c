import { AddFriendScreen } from './AddFriendScreen.js';
import { BlockedExplorersScreen } from './BlockedExplorersScreen.js';
import { FriendScreen } from './FriendScreen.js';
import { FriendsScreen } from './FriendsScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';

export const friendsTabScreens = {
  Friends: FriendsScreen,
  AddFriend: AddFriendScreen,
  Friend: FriendScreen,
};

export const friendsRootScreens = {
  Privacy: PrivacyScreen,
  BlockedExplorers: BlockedExplorersScreen,
};
