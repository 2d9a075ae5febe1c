rules_version = '2';

// Whatever is not named here is closed to every client. The server's own access bypasses the rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    match /profiles/{uid} {
      allow get: if isOwner(uid);

      // The only write a client may make. It needs a profile that exists, so a token left over from
      // a deleted account can't use it.
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['shareLevel', 'dailyGoalKm'])
        && request.resource.data.shareLevel in ['level', 'badges', 'full']
        && request.resource.data.dailyGoalKm is number
        && request.resource.data.dailyGoalKm >= 1
        && request.resource.data.dailyGoalKm <= 30;

      match /{owned}/{id} {
        allow read: if isOwner(uid) && owned in [
          'activities', 'album', 'discoveries', 'earnedBadges', 'ground', 'ledger', 'months',
          'photos', 'relations', 'thumbnails'
        ];
      }

      match /activities/{activityId}/trackPoints/{chunk} {
        allow read: if isOwner(uid);
      }
    }

    match /vouchers/{id} {
      allow read: if isOwner(resource.data.profileId);
    }

    match /directory/cities {
      allow get: if signedIn();
    }

    match /cities/{cityId} {
      allow get: if signedIn();

      match /tiles/{tileId} {
        allow get: if signedIn();
      }
    }

    match /places/{id} {
      allow get: if signedIn();
    }

    match /multiplierSchedules/{cityId} {
      allow get: if signedIn();
    }

    match /multiplierWindows/{id} {
      allow read: if signedIn();
    }

    match /shopLists/{cityId} {
      allow get: if signedIn();
    }

    match /offers/{id} {
      allow read: if signedIn();
    }
  }
}
