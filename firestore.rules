rules_version = '2';

// A client may touch only its own profile and read marks. Roles, farms, plans and all farm data
// belong to the server, and what is not matched here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function holdsExactly(fields) {
      let data = request.resource.data;
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields) && data.v == 1;
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      allow get, delete: if isOwner();
      allow create, update: if isOwner()
        && holdsExactly(['v', 'displayName'])
        && request.resource.data.displayName is string
        && request.resource.data.displayName.size() <= 60;

      match /readMarks/{alertId} {
        allow read, delete: if isOwner();
        allow create, update: if isOwner()
          && alertId.matches('[A-Za-z0-9_-]{1,128}')
          && holdsExactly(['v', 'seenAt', 'updatedAt'])
          && request.resource.data.seenAt is int
          && request.resource.data.updatedAt is int;
      }
    }
  }
}
