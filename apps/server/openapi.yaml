openapi: 3.0.3
info:
  title: Redstake API
  version: 1.0.0
  description: >-
    Groups, the weekly quiz, duels, certificate pages and the coach. The description of an error
    response lists its codes. The rules for names, join codes and coach input are declared in
    `@redstake/content`; a `maxLength` here only bounds the request size.
servers:
  - url: /
security:
  - bearerToken: []

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: The token from `signUp`.

  responses:
    CommonError:
      description: >-
        400 INVALID_REQUEST; 401 MISSING_TOKEN or INVALID_TOKEN; 404 NOT_FOUND; 405
        METHOD_NOT_ALLOWED; 413 PAYLOAD_TOO_LARGE; 415 UNSUPPORTED_MEDIA_TYPE; 429 RATE_LIMITED; 500
        INTERNAL_ERROR; 503 SERVICE_UNAVAILABLE. Only INVALID_TOKEN means that the identity is gone.
      content: &errorContent
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }

  parameters:
    GroupId:
      name: groupId
      in: path
      required: true
      description: A group that the caller is not a member of gives GROUP_NOT_FOUND.
      schema: { $ref: '#/components/schemas/Uuid' }
    UserId:
      name: userId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    DuelId:
      name: duelId
      in: path
      required: true
      description: A duel that the caller does not play in gives DUEL_NOT_FOUND.
      schema: { $ref: '#/components/schemas/Uuid' }
    CertificateId:
      name: certificateId
      in: path
      required: true
      description: The `id` of the latest `publishCertificate` request for the exam.
      schema: { $ref: '#/components/schemas/Uuid' }
    Slug:
      name: slug
      in: path
      required: true
      schema: { type: string }
    WeekQuery:
      name: week
      in: query
      description: Defaults to the current week.
      schema: { $ref: '#/components/schemas/Week' }
    LanguageQuery:
      name: lang
      in: query
      description: A language code. Defaults to the best match for Accept-Language, then English.
      schema: { type: string }

  schemas:
    Uuid:
      type: string
      description: In lower case.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Week:
      type: string
      description: An ISO week, which starts on Monday at 00:00 UTC.
      pattern: '^\d{4}-W\d{2}$'
      example: 2026-W39
    Timestamp:
      type: string
      description: In UTC, as `Date.prototype.toISOString` writes it.
      format: date-time
      pattern: '^[1-9]\d{3}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$'
    UtcOffsetMinutes:
      type: integer
      description: Minutes east of UTC, which is `-date.getTimezoneOffset()`.
      minimum: -720
      maximum: 840
    Language:
      type: string
      enum: [en, nl, de, fr, es, zh, ja, ko, sv]
    Text:
      type: string
      description: Any text without NUL, which PostgreSQL cannot store.
      maxLength: 8000
      pattern: '^[^\u0000]*$'
    WeeklyScore:
      type: integer
      description: The number of correct answers out of 10, or null before the user has played.
      nullable: true
    Answers:
      type: array
      description: For each question, an index into its stored choice order, or -1 if unanswered.
      minItems: 10
      maxItems: 10
      items: { type: integer, minimum: -1, maximum: 3 }

    ErrorCode:
      type: string
      enum:
        - INVALID_REQUEST
        - MISSING_TOKEN
        - INVALID_TOKEN
        - NOT_FOUND
        - METHOD_NOT_ALLOWED
        - PAYLOAD_TOO_LARGE
        - UNSUPPORTED_MEDIA_TYPE
        - RATE_LIMITED
        - INTERNAL_ERROR
        - SERVICE_UNAVAILABLE
        - NAME_TOO_SHORT
        - NAME_TOO_LONG
        - NAME_INVALID_CHARACTERS
        - DISPLAY_NAME_REQUIRED
        - RECEIPT_REJECTED
        - GROUP_NOT_FOUND
        - GROUP_ID_CONFLICT
        - GROUP_FULL
        - JOIN_CODE_NOT_FOUND
        - REMOVED_FROM_GROUP
        - NOT_GROUP_OWNER
        - OWNER_CANNOT_LEAVE
        - MEMBER_NOT_FOUND
        - INVALID_WEEK
        - WEEK_NOT_STARTED
        - WEEK_CLOSED
        - QUESTION_SET_MISMATCH
        - INVALID_ANSWERS
        - DUEL_NOT_FOUND
        - DUEL_EXPIRED
        - NOT_DUEL_OPPONENT
        - CANNOT_DUEL_SELF
        - UNKNOWN_EXAM
        - INVALID_SCORE
        - COACH_QUOTA_EXCEEDED
        - COACH_LIMIT_REACHED
        - COACH_BUSY
        - COACH_REFUSED
        - COACH_FAILED
        - COACH_TIMEOUT
        - COACH_UNAVAILABLE
        - COACH_QUESTION_EMPTY
        - COACH_TEXT_TOO_LONG
        - PHOTO_TOO_LARGE
        - PHOTO_NOT_JPEG
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. The app shows its own translation of `code`.
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Identity:
      type: object
      required: [userId, token]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        token: { type: string }
    Profile:
      type: object
      required: [userId, displayName, premium, ownedGroups]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string, nullable: true }
        premium: { type: boolean }
        ownedGroups:
          type: array
          description: The groups that `deleteProfile` would delete.
          items:
            type: object
            required: [id, name]
            properties:
              id: { $ref: '#/components/schemas/Uuid' }
              name: { type: string }
    UpdateProfileRequest:
      type: object
      additionalProperties: false
      required: [displayName]
      properties:
        displayName: { type: string, maxLength: 1000 }
    UpdateEntitlementRequest:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 32000 }
    Entitlement:
      type: object
      required: [premium, expiresAt]
      properties:
        premium: { type: boolean }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    GroupSummary:
      type: object
      required: [id, name, code, ownerId, memberCount]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        code: { type: string, example: K7M4XP }
        ownerId: { $ref: '#/components/schemas/Uuid' }
        memberCount: { type: integer }
    GroupList:
      type: object
      required: [groups]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/GroupSummary' }
    Member:
      type: object
      required: [userId, displayName]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
    Group:
      allOf:
        - $ref: '#/components/schemas/GroupSummary'
        - type: object
          required: [members]
          properties:
            members:
              type: array
              description: The owner first, then in the order of joining.
              items: { $ref: '#/components/schemas/Member' }
    CreateGroupRequest:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, maxLength: 1000 }
    RenameGroupRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, maxLength: 1000 }
    JoinGroupRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, maxLength: 100 }

    LeaderboardRow:
      type: object
      description: Rank, score and finish time are null for a member who has not played.
      required: [userId, displayName, rank, score, finishedAt]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        rank: { type: integer, nullable: true }
        score: { $ref: '#/components/schemas/WeeklyScore' }
        finishedAt: { type: string, format: date-time, nullable: true }
    Leaderboard:
      type: object
      required: [week, rows]
      properties:
        week: { $ref: '#/components/schemas/Week' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/LeaderboardRow' }
    SubmitWeeklyRequest:
      type: object
      additionalProperties: false
      required: [week, questionIds, answers, finishedAt]
      properties:
        week: { $ref: '#/components/schemas/Week' }
        questionIds:
          type: array
          description: Must equal `getWeeklyQuestionIds(week)`, in order.
          minItems: 10
          maxItems: 10
          items: { type: string, maxLength: 200 }
        answers: { $ref: '#/components/schemas/Answers' }
        finishedAt: { $ref: '#/components/schemas/Timestamp' }
    WeeklyAttempt:
      type: object
      description: The finish time is clamped between the start of the week and the upload time.
      required: [week, answers, score, finishedAt]
      properties:
        week: { $ref: '#/components/schemas/Week' }
        answers: { $ref: '#/components/schemas/Answers' }
        score: { type: integer }
        finishedAt: { $ref: '#/components/schemas/Timestamp' }

    Opponent:
      type: object
      required: [userId, displayName, groupNames, score, duelId]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        groupNames:
          type: array
          description: The groups shared with the caller.
          items: { type: string }
        score: { $ref: '#/components/schemas/WeeklyScore' }
        duelId:
          type: string
          description: This week's duel with the caller, or null.
          nullable: true
    OpponentList:
      type: object
      required: [opponents]
      properties:
        opponents:
          type: array
          items: { $ref: '#/components/schemas/Opponent' }
    Duel:
      type: object
      description: A score uploaded after the end of the week stays null here.
      required:
        - id
        - week
        - state
        - challengerId
        - challengerName
        - challengerScore
        - opponentId
        - opponentName
        - opponentScore
        - winnerId
        - expiresAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        week: { $ref: '#/components/schemas/Week' }
        state: { type: string, enum: [open, accepted, done, expired] }
        challengerId: { $ref: '#/components/schemas/Uuid' }
        challengerName: { type: string }
        challengerScore: { $ref: '#/components/schemas/WeeklyScore' }
        opponentId: { $ref: '#/components/schemas/Uuid' }
        opponentName: { type: string }
        opponentScore: { $ref: '#/components/schemas/WeeklyScore' }
        winnerId:
          type: string
          description: Null for a tie, and in every state other than `done`.
          nullable: true
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    DuelList:
      type: object
      required: [duels]
      properties:
        duels:
          type: array
          items: { $ref: '#/components/schemas/Duel' }
    CreateDuelRequest:
      type: object
      additionalProperties: false
      required: [opponentId]
      properties:
        opponentId: { $ref: '#/components/schemas/Uuid' }

    PublishCertificateRequest:
      type: object
      description: The page shows the date of `issuedAt` at `utcOffsetMinutes`, or in UTC.
      additionalProperties: false
      required: [id, examId, score, issuedAt, language]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        examId: { type: string, maxLength: 100, example: module-1 }
        score:
          type: integer
          description: The number of correct answers.
        issuedAt: { $ref: '#/components/schemas/Timestamp' }
        language: { $ref: '#/components/schemas/Language' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
    PublishedCertificate:
      type: object
      required: [publicSlug, url]
      properties:
        publicSlug: { type: string }
        url: { type: string }

    CreateReportRequest:
      oneOf:
        - type: object
          additionalProperties: false
          required: [kind, userId]
          properties:
            kind: { type: string, enum: [displayName] }
            userId: { $ref: '#/components/schemas/Uuid' }
        - type: object
          additionalProperties: false
          required: [kind, groupId]
          properties:
            kind: { type: string, enum: [groupName] }
            groupId: { $ref: '#/components/schemas/Uuid' }
        - type: object
          additionalProperties: false
          required: [kind, question, answer]
          properties:
            kind: { type: string, enum: [coachReply] }
            question: { $ref: '#/components/schemas/Text' }
            answer: { $ref: '#/components/schemas/Text' }

    CoachRequest:
      type: object
      description: Needs `text` (up to 1,000 code points), `photo` (a JPEG up to 3 MiB) or both.
      additionalProperties: false
      required: [messageId, language, playFormat, utcOffsetMinutes]
      properties:
        messageId: { $ref: '#/components/schemas/Uuid' }
        language: { $ref: '#/components/schemas/Language' }
        playFormat: { type: string, enum: [strokePlay, matchPlay] }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        text: { $ref: '#/components/schemas/Text' }
        photo: { type: string, format: binary }
    CoachReply:
      type: object
      required: [answer, ruleRefs]
      properties:
        answer:
          type: string
          description: Plain text.
        ruleRefs:
          type: array
          description: Rule and sub-rule ids that exist in the content, the deciding rule first.
          items: { type: string, example: 17.1d }

paths:
  /users:
    post:
      operationId: signUp
      tags: [Profile]
      summary: Create an anonymous user
      description: The token is returned once. The server stores only its SHA-256 hash.
      security: []
      responses:
        '201':
          description: The new identity
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Identity' }
        default: { $ref: '#/components/responses/CommonError' }

  /me:
    get:
      operationId: getProfile
      tags: [Profile]
      summary: Get the caller's profile
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/CommonError' }
    patch:
      operationId: updateProfile
      tags: [Profile]
      summary: Set the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateProfileRequest' }
      responses:
        '200':
          description: The updated profile
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        '422':
          description: NAME_TOO_SHORT, NAME_TOO_LONG or NAME_INVALID_CHARACTERS
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteProfile
      tags: [Profile]
      summary: Delete all of the caller's online data
      description: >-
        Removes the profile, memberships, owned groups, attempts, duels, coach records, reports and
        certificate pages in one transaction.
      responses:
        '204':
          description: Deleted. The token is no longer valid.
        default: { $ref: '#/components/responses/CommonError' }

  /me/entitlement:
    put:
      operationId: updateEntitlement
      tags: [Profile]
      summary: Verify a store receipt and record its expiry
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateEntitlementRequest' }
      responses:
        '200':
          description: The verified entitlement
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        '422':
          description: RECEIPT_REJECTED
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups:
    get:
      operationId: listGroups
      tags: [Groups]
      summary: List the caller's groups, most recently joined first
      responses:
        '200':
          description: The groups
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createGroup
      tags: [Groups]
      summary: Create a group
      description: Idempotent on the client-supplied `id`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateGroupRequest' }
      responses:
        '200':
          description: The new group, or the one that an earlier request created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        '409':
          description: DISPLAY_NAME_REQUIRED, or GROUP_ID_CONFLICT if another user owns `id`
          content: *errorContent
        '422':
          description: NAME_TOO_SHORT, NAME_TOO_LONG or NAME_INVALID_CHARACTERS
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /memberships:
    post:
      operationId: joinGroup
      tags: [Groups]
      summary: Join a group by its code
      description: Idempotent. The server normalises `code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinGroupRequest' }
      responses:
        '200':
          description: The group
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        '403':
          description: REMOVED_FROM_GROUP
          content: *errorContent
        '404':
          description: JOIN_CODE_NOT_FOUND
          content: *errorContent
        '409':
          description: GROUP_FULL or DISPLAY_NAME_REQUIRED
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups/{groupId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getGroup
      tags: [Groups]
      summary: Get a group and its members
      responses:
        '200':
          description: The group
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }
    patch:
      operationId: renameGroup
      tags: [Groups]
      summary: Rename a group
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameGroupRequest' }
      responses:
        '200':
          description: The renamed group
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        '403':
          description: NOT_GROUP_OWNER
          content: *errorContent
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        '422':
          description: NAME_TOO_SHORT, NAME_TOO_LONG or NAME_INVALID_CHARACTERS
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteGroup
      tags: [Groups]
      summary: Delete a group
      responses:
        '204':
          description: Deleted
        '403':
          description: NOT_GROUP_OWNER
          content: *errorContent
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups/{groupId}/code:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    post:
      operationId: regenerateGroupCode
      tags: [Groups]
      summary: Replace the join code
      responses:
        '200':
          description: The group with its new code
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        '403':
          description: NOT_GROUP_OWNER
          content: *errorContent
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups/{groupId}/membership:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    delete:
      operationId: leaveGroup
      tags: [Groups]
      summary: Leave a group
      responses:
        '204':
          description: The caller left, and may rejoin.
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        '409':
          description: OWNER_CANNOT_LEAVE
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups/{groupId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeMember
      tags: [Groups]
      summary: Remove a member
      responses:
        '204':
          description: The member is removed, and cannot rejoin.
        '403':
          description: NOT_GROUP_OWNER
          content: *errorContent
        '404':
          description: GROUP_NOT_FOUND or MEMBER_NOT_FOUND
          content: *errorContent
        '409':
          description: OWNER_CANNOT_LEAVE
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /groups/{groupId}/leaderboard:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getLeaderboard
      tags: [Weekly quiz]
      summary: Get a group's ranking for one week
      parameters:
        - $ref: '#/components/parameters/WeekQuery'
      responses:
        '200':
          description: One row per member, in rank order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        '404':
          description: GROUP_NOT_FOUND
          content: *errorContent
        '422':
          description: INVALID_WEEK
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /weekly-attempts:
    post:
      operationId: submitWeekly
      tags: [Weekly quiz]
      summary: Upload a finished weekly attempt
      description: >-
        The server scores the answers. The first upload per user and week wins, and a repeat returns
        the stored attempt. The current and the previous week are accepted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitWeeklyRequest' }
      responses:
        '200':
          description: The stored attempt
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeeklyAttempt' }
        '409':
          description: WEEK_NOT_STARTED. The same upload succeeds once the week has started.
          content: *errorContent
        '422':
          description: INVALID_WEEK, WEEK_CLOSED, QUESTION_SET_MISMATCH or INVALID_ANSWERS
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /opponents:
    get:
      operationId: listOpponents
      tags: [Duels]
      summary: List everyone who shares a group with the caller, by display name
      responses:
        '200':
          description: The possible opponents
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OpponentList' }
        default: { $ref: '#/components/responses/CommonError' }

  /duels:
    get:
      operationId: listDuels
      tags: [Duels]
      summary: List the caller's duels of this week and last week, newest first
      responses:
        '200':
          description: The duels
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DuelList' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createDuel
      tags: [Duels]
      summary: Challenge a user in the current week
      description: >-
        A pair has one duel per week. If it exists, it is returned, whichever player created it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateDuelRequest' }
      responses:
        '200':
          description: The pair's duel
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Duel' }
        '404':
          description: MEMBER_NOT_FOUND if the players share no group
          content: *errorContent
        '422':
          description: CANNOT_DUEL_SELF
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /duels/{duelId}:
    parameters:
      - $ref: '#/components/parameters/DuelId'
    get:
      operationId: getDuel
      tags: [Duels]
      summary: Get a duel
      responses:
        '200':
          description: The duel
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Duel' }
        '404':
          description: DUEL_NOT_FOUND
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /duels/{duelId}/accept:
    parameters:
      - $ref: '#/components/parameters/DuelId'
    post:
      operationId: acceptDuel
      tags: [Duels]
      summary: Accept a challenge
      description: Idempotent.
      responses:
        '200':
          description: The duel, now `accepted` or `done`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Duel' }
        '403':
          description: NOT_DUEL_OPPONENT
          content: *errorContent
        '404':
          description: DUEL_NOT_FOUND
          content: *errorContent
        '409':
          description: DUEL_EXPIRED
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /certificates:
    post:
      operationId: publishCertificate
      tags: [Certificates]
      summary: Publish a certificate page
      description: >-
        A user has one page per exam. Publishing again keeps the URL, and replaces the score and
        date only if the score is higher.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PublishCertificateRequest' }
      responses:
        '200':
          description: The page's address
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublishedCertificate' }
        '409':
          description: DISPLAY_NAME_REQUIRED
          content: *errorContent
        '422':
          description: UNKNOWN_EXAM, or INVALID_SCORE if `score` is not a pass in that exam
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /certificates/{certificateId}:
    parameters:
      - $ref: '#/components/parameters/CertificateId'
    delete:
      operationId: unpublishCertificate
      tags: [Certificates]
      summary: Remove a certificate page
      responses:
        '204':
          description: The caller has no page for `certificateId` any more.
        default: { $ref: '#/components/responses/CommonError' }

  /reports:
    post:
      operationId: createReport
      tags: [Reports]
      summary: Report a display name, a group name or a coach reply
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReportRequest' }
      responses:
        '204':
          description: The report is stored.
        '404':
          description: MEMBER_NOT_FOUND or GROUP_NOT_FOUND
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /coach:
    post:
      operationId: askCoach
      tags: [Coach]
      summary: Ask a rules question with text, a photo or both
      description: >-
        A repeated `messageId` returns the stored reply for 24 hours at no quota cost. No error
        spends the quota.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/CoachRequest' }
      responses:
        '200':
          description: The reply
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachReply' }
        '402':
          description: COACH_QUOTA_EXCEEDED. The caller is not premium and has had today's reply.
          content: *errorContent
        '409':
          description: COACH_BUSY. An earlier request of the caller is still running.
          content: *errorContent
        '413':
          description: PHOTO_TOO_LARGE
          content: *errorContent
        '422':
          description: COACH_REFUSED, COACH_QUESTION_EMPTY, COACH_TEXT_TOO_LONG or PHOTO_NOT_JPEG
          content: *errorContent
        '429':
          description: COACH_LIMIT_REACHED or RATE_LIMITED
          content: *errorContent
        '502':
          description: COACH_FAILED. The model endpoint failed or returned an unusable reply.
          content: *errorContent
        '503':
          description: COACH_UNAVAILABLE (no model, or the free budget is spent) or SERVICE_UNAVAILABLE
          content: *errorContent
        '504':
          description: COACH_TIMEOUT
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }

  /c/{slug}:
    parameters:
      - $ref: '#/components/parameters/Slug'
    get:
      operationId: getCertificatePage
      tags: [Pages]
      summary: Get a public certificate page
      security: []
      responses:
        '200':
          description: The certificate
          content:
            text/html:
              schema: { type: string }
        '404':
          description: The not-found page
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/CommonError' }

  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [Pages]
      summary: Get the privacy policy
      security: []
      parameters:
        - $ref: '#/components/parameters/LanguageQuery'
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/CommonError' }

  /terms:
    get:
      operationId: getTermsPage
      tags: [Pages]
      summary: Get the terms of use
      security: []
      parameters:
        - $ref: '#/components/parameters/LanguageQuery'
      responses:
        '200':
          description: The page
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/CommonError' }

  /health/live:
    get:
      operationId: getLiveness
      tags: [Health]
      summary: Check that the process is running
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/CommonError' }

  /health/ready:
    get:
      operationId: getReadiness
      tags: [Health]
      summary: Check that PostgreSQL is reachable
      security: []
      responses:
        '200':
          description: The server can handle requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503':
          description: SERVICE_UNAVAILABLE
          content: *errorContent
        default: { $ref: '#/components/responses/CommonError' }
