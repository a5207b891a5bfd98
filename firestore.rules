rules_version = '2';

// The app never talks to Firestore, so no client may read or write anything. The functions use
// the Admin SDK, and touch only the documents under the verified caller's users/{uid}.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
