rules_version = '2';

// A collection or method that is not listed here is denied. The functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isOwner() {
      return isExistingUser(resource.data.userId);
    }

    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function isExistingUser(userId) {
      return isUser(userId) && exists(getProfilePath());
    }

    function isOwnerWrite() {
      return isExistingUser(request.resource.data.userId) && (resource == null || isOwner());
    }

    // A role claim cannot be revoked, so it counts only while it equals the stored role.
    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.get('role', '') in roles
        && get(getProfilePath()).data.role == request.auth.token.role;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    match /treks/{id} { allow read: if true; }
    match /schedules/{id} { allow read: if true; }
    match /slots/{id} { allow read: if true; }
    match /weather/{id} { allow read: if true; }
    match /notices/{id} { allow read: if true; }
    match /declarationForms/{id} { allow read: if true; }

    match /bookings/{id} { allow read: if isOwner(); }
    match /companionTrips/{id} { allow read: if isOwner(); }
    match /waitlistEntries/{id} { allow read: if isOwner(); }
    match /alerts/{id} { allow read: if isOwner(); }
    match /passengers/{id} { allow read: if isOwner(); }
    match /vehicles/{id} { allow read: if isOwner(); }
    // Administrators read declarations through a function, which logs the read.
    match /declarations/{id} { allow read: if isOwner(); }
    match /refunds/{id} { allow read: if isOwner() || hasRole(['admin']); }
    match /sosEvents/{id} { allow read: if isOwner() || hasRole(['admin']); }

    match /sightingReports/{id} { allow read: if isOwner() || hasRole(['admin']); }
    match /pings/{id} { allow read: if isOwner() || hasRole(['admin']); }
    match /roster/{id} { allow read: if hasRole(['gate', 'admin']); }
    match /bookingSummaries/{id} { allow read: if hasRole(['admin']); }
    match /gateDevices/{id} { allow read: if hasRole(['admin']); }
    match /noticeRevisions/{id} { allow read: if hasRole(['admin']); }
    match /messages/{id} { allow read: if hasRole(['admin']); }
    match /channelStatuses/{id} { allow read: if hasRole(['admin']); }
    match /jobRuns/{id} { allow read: if hasRole(['admin']); }
    match /faults/{id} { allow read: if hasRole(['admin']); }
    match /auditLog/{id} { allow read: if hasRole(['admin']); }

    match /users/{userId} {
      function isValidEmergencyContact(contact) {
        return contact == null
          || (hasExactKeys(contact, ['name', 'phone']) && isText(contact.name, 80) && isText(contact.phone, 20));
      }

      function isValidProfile(data) {
        return data.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'shareLocationDefault', 'emergencyContact', 'mobileNumber', 'mutedCategories'])
          && isText(data.displayName, 80)
          && (data.get('mobileNumber', null) == null || isText(data.mobileNumber, 20))
          && data.shareLocationDefault is bool
          && isValidEmergencyContact(data.emergencyContact)
          && data.mutedCategories.size() <= 6
          && data.mutedCategories.hasOnly(['notice', 'wildlife', 'weather', 'safety', 'booking', 'reminder']);
      }

      allow get: if isUser(userId);
      allow read: if resource.data.role in ['gate', 'admin'] && hasRole(['admin']);
      allow update: if isUser(userId) && isValidProfile(request.resource.data);
    }

    match /readMarks/{userId} {
      function isValidReadMarks(data) {
        return hasExactKeys(data, ['allReadAt', 'readIds'])
          && data.allReadAt is number
          && data.readIds.size() <= 200
          && isText(data.readIds.join(''), 20000);
      }

      allow get: if isUser(userId);
      allow create, update: if isExistingUser(userId) && isValidReadMarks(request.resource.data);
    }

    match /acknowledgements/{id} {
      function isValidAcknowledgement(data) {
        let notice = get(/databases/$(database)/documents/notices/$(data.noticeId)).data;
        return hasExactKeys(data, ['id', 'userId', 'noticeId', 'revision'])
          && data.id == id
          && id == data.userId + '.' + data.noticeId
          && isNumberInRange(data.revision, 1, notice.notifiedRevision);
      }

      allow read: if isOwner();
      allow create, update: if isOwnerWrite() && isValidAcknowledgement(request.resource.data);
    }
  }
}
