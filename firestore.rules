rules_version = '2';

// Everything is denied unless a rule allows it. Clients write only what they alone own; all other
// writes go through Cloud Functions, which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isAdmin() {
      return isSignedIn()
        && 'admin' in get(/databases/$(database)/documents/users/$(request.auth.uid)).data.roles;
    }

    // Lets the app tell "not found" from "forbidden".
    function isMissing() {
      return isSignedIn() && resource == null;
    }

    function canReadAs(field) {
      return isMissing() || isUser(resource.data[field]) || isAdmin();
    }

    function canReadAsEither(firstField, secondField) {
      return isUser(resource.data[firstField]) || canReadAs(secondField);
    }

    function hasExactlyFields(fields) {
      return request.resource.data.keys().hasAll(fields)
        && request.resource.data.keys().hasOnly(fields);
    }

    // The id of a user's own link to something is "{userId}_{targetId}".
    function hasOwnId(documentId) {
      return isSignedIn() && documentId.split('_')[0] == request.auth.uid;
    }

    function isValidLink(documentId, targetField, targetCollection) {
      let data = request.resource.data;
      return hasExactlyFields(['userId', targetField, 'createdAt'])
        && isUser(data.userId)
        && data[targetField] != data.userId
        && documentId == data.userId + '_' + data[targetField]
        && data.createdAt == request.time
        && exists(/databases/$(database)/documents/users/$(data.userId))
        && exists(/databases/$(database)/documents/$(targetCollection)/$(data[targetField]));
    }

    // Accounts

    match /users/{userId} {
      allow read: if isUser(userId) || isAdmin();
    }

    match /publicProfiles/{userId} {
      allow get: if true;
    }

    match /verifications/{userId} {
      allow read: if isUser(userId) || isAdmin();
    }

    match /notifications/{notificationId} {
      allow read: if isMissing() || isUser(resource.data.userId);
    }

    // Courses

    match /courses/{courseId} {
      allow get: if resource == null || resource.data.status == 'cancelled';
      allow read: if resource.data.status == 'published' || canReadAs('leaderId');
    }

    match /sessions/{sessionId} {
      allow read: if true;
    }

    match /sessionListings/{sessionId} {
      allow read: if true;
    }

    match /reviews/{reviewId} {
      allow read: if true;
    }

    match /passes/{passId} {
      allow read: if canReadAs('leaderId')
        || (resource.data.active == true
          && get(/databases/$(database)/documents/courses/$(resource.data.courseId)).data.status != 'draft');
    }

    match /discountCodes/{codeId} {
      // No isMissing(): the id derives from the code, so existence would let buyers guess codes.
      allow read: if isUser(resource.data.leaderId);
    }

    // Orders

    match /orders/{orderId} {
      allow read: if canReadAsEither('userId', 'sellerId');
    }

    match /refunds/{refundId} {
      allow read: if canReadAsEither('userId', 'sellerId');
    }

    match /disputes/{disputeId} {
      allow read: if canReadAsEither('userId', 'sellerId');
    }

    match /tickets/{ticketId} {
      allow read: if canReadAsEither('holderId', 'leaderId');
    }

    match /passPurchases/{passPurchaseId} {
      allow read: if canReadAsEither('userId', 'leaderId');
    }

    match /waitlistEntries/{entryId} {
      allow list: if isUser(resource.data.userId);
      allow get: if isUser(entryId.split('_')[1]);
    }

    // Rooms

    match /studios/{studioId} {
      allow read: if canReadAs('ownerId');
    }

    match /rooms/{roomId} {
      allow get: if isSignedIn() && resource.data.active == true;
      allow read: if canReadAs('ownerId');
    }

    match /roomBookings/{bookingId} {
      allow read: if canReadAsEither('renterId', 'providerId');
    }

    match /roomBlocks/{blockId} {
      allow read: if canReadAs('ownerId');
    }

    // Money

    match /invoices/{invoiceId} {
      allow read: if canReadAsEither('issuerId', 'buyerId');
    }

    match /ledgerEntries/{entryId} {
      allow read: if canReadAs('sellerId');
    }

    match /monthlyTotals/{totalsId} {
      allow get: if hasOwnId(totalsId);
      allow read: if isUser(resource.data.sellerId) || isAdmin();
    }

    match /balances/{sellerId} {
      allow read: if isUser(sellerId) || isAdmin();
    }

    match /payouts/{payoutId} {
      allow read: if canReadAs('userId');
    }

    // Links that a user owns

    match /follows/{followId} {
      allow list: if isUser(resource.data.userId);
      allow get, delete: if hasOwnId(followId);
      allow create, update: if isValidLink(followId, 'leaderId', 'publicProfiles');
    }

    match /savedCourses/{savedCourseId} {
      allow list: if isUser(resource.data.userId);
      allow get, delete: if hasOwnId(savedCourseId);
      allow create, update: if isValidLink(savedCourseId, 'courseId', 'courses');
    }

    match /userBlocks/{blockId} {
      allow list: if isUser(resource.data.userId);
      allow get, delete: if hasOwnId(blockId);
      allow create, update: if isValidLink(blockId, 'blockedUserId', 'publicProfiles');
    }

    // Chat. No client reads `conversations`, which lists the ids of all members.

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
    }

    function isMember(conversationId) {
      return isSignedIn() && request.auth.uid in getConversation(conversationId).memberIds;
    }

    function hasBlocked(userId, blockedUserId) {
      return exists(/databases/$(database)/documents/userBlocks/$(userId + '_' + blockedUserId));
    }

    function acceptsMessages(conversation) {
      let memberIds = conversation.memberIds;
      return conversation.type == 'course'
        || (memberIds.size() == 2
          && !hasBlocked(memberIds[0], memberIds[1])
          && !hasBlocked(memberIds[1], memberIds[0]));
    }

    function isValidMessage(messageId, data) {
      return messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
        && hasExactlyFields(
          ['conversationId', 'senderId', 'senderName', 'body', 'isBroadcast', 'isRemoved', 'sentAt'])
        && isUser(data.senderId)
        && data.senderName == get(/databases/$(database)/documents/users/$(data.senderId)).data.displayName
        && data.conversationId is string
        && data.body is string
        && data.body.trim().size() > 0
        && data.body.size() <= 2000
        && data.isBroadcast == false
        && data.isRemoved == false
        && data.sentAt == request.time;
    }

    match /messages/{messageId} {
      // A sender's retry checks whether the message is stored, also after their access has ended.
      allow get: if canReadAs('senderId');
      allow read: if isMember(resource.data.conversationId);
      allow create: if isValidMessage(messageId, request.resource.data)
        && isMember(request.resource.data.conversationId)
        && acceptsMessages(getConversation(request.resource.data.conversationId));
    }

    // A late write must not clear isUnread for a newer message. An entry can lack the field.
    function hasValidUnreadFlag(data) {
      let wasUnread = resource.data.get('isUnread', false);
      let isUnread = data.get('isUnread', false);
      return isUnread == wasUnread
        || (isUnread == false && data.lastReadAt >= resource.data.lastMessage.sentAt);
    }

    match /inboxEntries/{entryId} {
      allow list: if isUser(resource.data.userId);
      allow get: if hasOwnId(entryId);
      // The minute covers the clock skew between Cloud Functions and Firestore.
      allow update: if isUser(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['lastReadAt', 'isMuted', 'isUnread'])
        && hasValidUnreadFlag(request.resource.data)
        && request.resource.data.isMuted is bool
        && request.resource.data.lastReadAt is timestamp
        && request.resource.data.lastReadAt >= resource.data.lastReadAt
        && request.resource.data.lastReadAt <= request.time + duration.value(1, 'm');
    }

    // Back office

    match /reports/{reportId} {
      allow read: if isAdmin();
    }

    match /jobs/{jobId} {
      allow read: if isAdmin();
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }
  }
}
