openapi: 3.0.3
info:
  title: Fanous API
  version: 1.0.0
  description: |
    Every failure has the `Error` shape. A row outside the caller's scope is 404, and a route of
    another role is 403 `forbidden`. On an authenticated route, 401 is `session_expired` or
    `profile_deleted`, and a renewed token may arrive in the `X-Session-Token` header.
    A JSON body is at most 1 MiB. Mastery is between 0 and 1.
paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: The process is running.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /health/ready:
    get:
      operationId: getReadiness
      summary: PostgreSQL answers and its schema is current. Redis is reported, not required.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an adult account.
      description: |
        Errors: 409 `email_taken`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdultSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      summary: Sign an adult in.
      description: |
        Errors: 401 `invalid_credentials`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdultSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      summary: Send a reset link. The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForgotPasswordRequest' }
      responses:
        '202':
          description: Accepted.
        default: { $ref: '#/components/responses/Failure' }
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Change the password and revoke every earlier token.
      description: |
        Errors: 403 `wrong_password`, 429 `rate_limited`.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdultSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: signInWithCode
      summary: Sign a child in.
      description: |
        Errors: 401 `invalid_code`, 423 `locked` and 429 `rate_limited`, both with `lockedUntil`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeSignInRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildSession' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      summary: The signed-in adult.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guardian' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      summary: Change the adult's language.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guardian' }
        default: { $ref: '#/components/responses/Failure' }
  /me/export:
    get:
      operationId: exportAccount
      summary: Everything stored about the adult and their children or school.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Failure' }
  /me/child:
    get:
      operationId: getChildState
      summary: The signed-in child's profile, progress and open assignments.
      security: [{ child: [] }]
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildState' }
        default: { $ref: '#/components/responses/Failure' }
  /deletions:
    post:
      operationId: requestDeletion
      summary: Delete a child, a student or the account. Rows are hidden at once and purged later.
      description: |
        Errors: 403 `wrong_password`.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionInput' }
      responses:
        '202':
          description: Accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /privacy-notice:
    get:
      operationId: getPrivacyNotice
      summary: The privacy notice in the three languages.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrivacyNotice' }
        default: { $ref: '#/components/responses/Failure' }
  /children:
    get:
      operationId: listChildren
      summary: The parent dashboard.
      security: [{ parent: [] }]
      parameters:
        - $ref: '#/components/parameters/Today'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createChild
      summary: Add a child. A retry with the same `id` and `idempotencyKey` returns the same code.
      description: |
        Errors: 422 `limit_exceeded`; 409 `conflict` when the child exists under another key.
      security: [{ parent: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateChildRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildWithCode' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}:
    get:
      operationId: getChild
      summary: One child or student.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Today'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateChild
      summary: Edit a child or student, or move a student to another class.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Today'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/session:
    post:
      operationId: createChildSession
      summary: Hand the phone to a child without the code.
      security: [{ parent: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildSession' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/progress:
    get:
      operationId: getChildProgress
      summary: The progress snapshot.
      security: [{ parent: [] }, { schoolAdmin: [] }, { child: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Failure' }
  /children/{id}/report:
    get:
      operationId: getChildReport
      summary: The child detail and student progress screen.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Today'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChildReport' }
        default: { $ref: '#/components/responses/Failure' }
  /access-codes:
    post:
      operationId: regenerateAccessCodes
      summary: Issue new codes and sign those children out. A retry returns the same codes.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegenerateCodesRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedCodeList' }
        default: { $ref: '#/components/responses/Failure' }
  /attempts/batch:
    post:
      operationId: submitAttempts
      summary: Store finished activities, idempotently by attempt id.
      security: [{ child: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttemptBatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttemptBatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /item-reports:
    post:
      operationId: reportItem
      summary: Report an item as wrong. Repeating a report changes nothing.
      security: [{ child: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemReport' }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Failure' }
  /schools:
    post:
      operationId: createSchool
      summary: Create the administrator's school.
      description: |
        Errors: 409 `conflict` when the administrator already has another school.
      security: [{ schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SchoolInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/School' }
        default: { $ref: '#/components/responses/Failure' }
  /school:
    get:
      operationId: getSchoolDashboard
      summary: The school dashboard.
      description: |
        Errors: 409 `school_required` before the administrator has created or joined a school.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Today'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchoolDashboard' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateSchool
      summary: Change the school's name and city.
      security: [{ schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SchoolInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/School' }
        default: { $ref: '#/components/responses/Failure' }
  /school/invitations:
    post:
      operationId: createInvitation
      summary: Issue a one-time code for another administrator, replacing any earlier one.
      security: [{ schoolAdmin: [] }]
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }
  /school/join:
    post:
      operationId: joinSchool
      summary: Join a school with an invitation code.
      description: |
        Errors: 422 `invalid_invitation`, 409 `conflict`, 429 `rate_limited`.
      security: [{ schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinSchoolRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/School' }
        default: { $ref: '#/components/responses/Failure' }
  /school/administrators/{id}:
    delete:
      operationId: removeAdministrator
      summary: Remove another administrator from the school.
      description: |
        Errors: 409 `conflict` for the caller's own id.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Failure' }
  /classes:
    post:
      operationId: createClass
      summary: Create a class, idempotently by `id`.
      security: [{ schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateClassRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}:
    patch:
      operationId: updateClass
      summary: Rename a class or correct its grade. Students keep their grades.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClassUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteClass
      summary: Delete a class. One with students needs exactly one of the two parameters.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: moveToClassId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: deleteStudents, in: query, schema: { type: boolean } }
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/promote:
    post:
      operationId: promoteClass
      summary: Move a class and each of its students up one grade, keeping progress and codes.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PromoteClassRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Class' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/students/bulk:
    post:
      operationId: addStudents
      summary: Add 1 to 100 students. A retry returns the same codes and creates nobody twice.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddStudentsRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedCodeList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/report:
    get:
      operationId: getClassReport
      summary: The student table.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Today'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassReport' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/skills:
    get:
      operationId: getClassSkills
      summary: The heat map of every subject, and the support groups.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClassSkills' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/missed-items:
    get:
      operationId: getMissedItems
      summary: The 20 items missed most in the last 14 days.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissedItemList' }
        default: { $ref: '#/components/responses/Failure' }
  /classes/{id}/assignments:
    get:
      operationId: listClassAssignments
      summary: The class's latest 50 assignments, newest first, and who has done them.
      security: [{ schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssignmentList' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments:
    post:
      operationId: createAssignment
      summary: Assign a skill, idempotently by `id`.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateAssignmentRequest' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Assignment' }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}:
    delete:
      operationId: deleteAssignment
      summary: Withdraw an assignment.
      security: [{ parent: [] }, { schoolAdmin: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done.
        default: { $ref: '#/components/responses/Failure' }
  /live:
    get:
      operationId: openLiveSocket
      summary: WebSocket of live updates for an adult.
      description: |
        The client's first message, within 5 seconds, is a `LiveSubscription`. The server then sends `LiveEvent`s.
        Close codes: 4400 malformed subscription, 4401 token invalid or revoked, 4404 class not found,
        4403 token of a child, 1013 Redis unavailable or client too slow (poll, then reconnect), 1001 server shutting down.
      security: []
      responses:
        '101':
          description: Switching to the WebSocket protocol.
        default: { $ref: '#/components/responses/Failure' }
  /catalog/index:
    get:
      operationId: getCatalogIndex
      summary: Subjects, skills, badges and activities.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogIndex' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }
  /catalog/subjects:
    get:
      operationId: listSubjects
      summary: The subjects, or those of one grade.
      security: []
      parameters:
        - { name: grade, in: query, schema: { $ref: '#/components/schemas/Grade' } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubjectList' }
        default: { $ref: '#/components/responses/Failure' }
  /catalog/activities/{activityId}:
    get:
      operationId: getActivityFile
      summary: An activity's compiled file, unchanged. Its ETag is its `contentHash`.
      security: []
      parameters:
        - {
            name: activityId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/CatalogId' },
          }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityFile' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }
  /catalog/recordings:
    get:
      operationId: listRecordings
      summary: The recordings that the operator has uploaded.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordingList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: uploadRecording
      summary: Upload or replace a recording (MP3, M4A or WAV, up to 25 MiB).
      security: [{ operator: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/RecordingUpload' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recording' }
        default: { $ref: '#/components/responses/Failure' }
  /catalog/quran:
    get:
      operationId: getQuran
      summary: The imported Quran texts and recitations. The Hafs text is in the activity files.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quran' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{fileName}:
    get:
      operationId: getMediaFile
      summary: A stored recording. Supports range requests, and never changes.
      security: []
      parameters:
        - {
            name: fileName,
            in: path,
            required: true,
            schema: { type: string, pattern: '^[0-9a-f]{64}\.(mp3|m4a|wav)$' },
          }
      responses:
        '200':
          description: OK.
          content:
            audio/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    parent: { type: http, scheme: bearer, bearerFormat: JWT }
    schoolAdmin: { type: http, scheme: bearer, bearerFormat: JWT }
    child: { type: http, scheme: bearer, bearerFormat: JWT }
    operator: { type: http, scheme: bearer, description: The value of OPERATOR_TOKEN. }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Today:
      name: today
      in: query
      description: The reader's local date, for streaks and day ranges. Defaults to the date in UTC.
      schema: { $ref: '#/components/schemas/LocalDate' }
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotModified:
      description: If-None-Match names the current ETag.
  schemas:
    Id: { type: string, format: uuid }
    CatalogId: { type: string, minLength: 1, maxLength: 200 }
    LocalDate:
      type: string
      format: date
      x-go-type: learning.Date
      x-go-type-import: { path: fanous/server/internal/learning }
    Grade: { type: integer, minimum: 0, maximum: 12 }
    Difficulty: { type: integer, minimum: 1, maximum: 5 }
    Mastery: { type: number, format: double, minimum: 0, maximum: 1 }
    Language: { type: string, enum: [ar, fr, en] }
    Role: { type: string, enum: [parent, school_admin] }
    OwnerType: { type: string, enum: [parent, school] }
    ActivityType: { type: string, enum: [exercise, story, game, coloring, calm, quran] }
    ItemKind: { type: string, enum: [choice, order, number, tapword] }
    Reading: { type: string, enum: [hafs, warsh] }
    DeletionScope: { type: string, enum: [child, account] }
    AssignmentStatus: { type: string, enum: [open, completed, closed] }
    DisplayName: { type: string, minLength: 1, maxLength: 30 }
    ClassName: { type: string, minLength: 1, maxLength: 40 }
    EmailAddress:
      {
        type: string,
        minLength: 1,
        maxLength: 254,
        description: Case and surrounding spaces are ignored.,
      }
    NewPassword:
      { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
    IdempotencyKey:
      type: string
      pattern: '^[0-9A-Za-z_-]{22,64}$'
      description: A random value, such as 32 hex digits or a UUID. Codes derive from it; it is never stored.
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          limit_exceeded,
          body_too_large,
          unsupported_media_type,
          session_expired,
          profile_deleted,
          invalid_credentials,
          wrong_password,
          invalid_code,
          locked,
          rate_limited,
          forbidden,
          not_found,
          method_not_allowed,
          email_taken,
          conflict,
          school_required,
          invalid_invitation,
          unavailable,
          internal,
        ]
    ActivityFile:
      { type: object, additionalProperties: true, description: The formats are in packages/domain. }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English, not for display.' }
        field:
          {
            type: string,
            description: 'Path of the offending field, such as `students.2.displayName`.',
          }
        limit: { type: integer }
        lockedUntil: { type: string, format: date-time }
    Health:
      type: object
      required: [status]
      properties:
        status:
          {
            type: string,
            enum: [ok, degraded],
            description: '`degraded` while Redis is unreachable.',
          }
    LocalizedString:
      type: object
      required: [ar, fr, en]
      properties:
        ar: { type: string }
        fr: { type: string }
        en: { type: string }
    SignUpRequest:
      type: object
      required: [email, password, role, locale, consent]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/NewPassword' }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Language' }
        consent:
          {
            type: boolean,
            description: "Must be true. Stored with its time and the notice's version.",
          }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string, maxLength: 1024 }
    ForgotPasswordRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, maxLength: 1024 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    CodeSignInRequest:
      type: object
      required: [code, installationId]
      properties:
        code:
          {
            type: string,
            minLength: 1,
            maxLength: 32,
            description: 'Case, spaces and hyphens are ignored.',
          }
        installationId: { type: string, minLength: 8, maxLength: 64 }
    Guardian:
      type: object
      required: [id, role, email, locale, schoolId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string }
        locale: { $ref: '#/components/schemas/Language' }
        schoolId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
    AdultSession:
      type: object
      required: [token, guardian]
      properties:
        token: { type: string }
        guardian: { $ref: '#/components/schemas/Guardian' }
    AccountUpdate:
      type: object
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Language' }
    AccountExport:
      type: object
      required: [formatVersion, exportedAt, account, consentedAt, noticeVersion, classes, children]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        account: { $ref: '#/components/schemas/Guardian' }
        consentedAt: { type: string, format: date-time }
        noticeVersion: { type: string }
        school: { $ref: '#/components/schemas/School' }
        classes: { type: array, items: { $ref: '#/components/schemas/Class' } }
        children: { type: array, items: { $ref: '#/components/schemas/ChildExport' } }
    ChildExport:
      type: object
      required: [child, progress, attempts, assignments, itemReports]
      properties:
        child: { $ref: '#/components/schemas/Child' }
        progress: { $ref: '#/components/schemas/Progress' }
        attempts: { type: array, items: { $ref: '#/components/schemas/StoredAttempt' } }
        assignments: { type: array, items: { $ref: '#/components/schemas/AssignmentTarget' } }
        itemReports: { type: array, items: { $ref: '#/components/schemas/ItemReport' } }
    StoredAttempt:
      type: object
      required:
        [
          id,
          activityId,
          startedAt,
          finishedAt,
          localDate,
          difficultyServed,
          correct,
          total,
          responses,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        activityId: { type: string }
        startedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        localDate: { $ref: '#/components/schemas/LocalDate' }
        difficultyServed: { type: integer }
        correct: { type: integer }
        total: { type: integer }
        responses: { type: array, items: { $ref: '#/components/schemas/ItemResponse' } }
    DeletionInput:
      type: object
      required: [scope]
      properties:
        scope: { $ref: '#/components/schemas/DeletionScope' }
        targetId:
          {
            type: string,
            format: uuid,
            description: 'The child or student. Required for scope `child`.',
          }
        password: { type: string, maxLength: 1024, description: 'Required for scope `account`.' }
    DeletionRequest:
      type: object
      required: [id, scope, targetId, status, requestedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scope: { $ref: '#/components/schemas/DeletionScope' }
        targetId: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, done] }
        requestedAt: { type: string, format: date-time }
    PrivacyNotice:
      type: object
      required: [version, ar, fr, en]
      properties:
        version: { type: string }
        ar: { $ref: '#/components/schemas/PrivacyText' }
        fr: { $ref: '#/components/schemas/PrivacyText' }
        en: { $ref: '#/components/schemas/PrivacyText' }
    PrivacyText:
      type: object
      required: [title, sections]
      properties:
        title: { type: string }
        sections: { type: array, items: { $ref: '#/components/schemas/PrivacySection' } }
    PrivacySection:
      type: object
      required: [heading, paragraphs]
      properties:
        heading: { type: string }
        paragraphs: { type: array, items: { type: string } }
    ChildProfile:
      type: object
      required: [id, displayName, grade, contentLanguage, quranEnabled, ownerType]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        contentLanguage: { $ref: '#/components/schemas/Language' }
        quranEnabled: { type: boolean }
        ownerType: { $ref: '#/components/schemas/OwnerType' }
    SkillProgress:
      type: object
      required:
        [skillId, mastery, peakMastery, attempts, currentDifficulty, lastPracticedDate, reviewCount]
      properties:
        skillId: { type: string }
        mastery: { $ref: '#/components/schemas/Mastery' }
        peakMastery: { $ref: '#/components/schemas/Mastery' }
        attempts: { type: integer }
        currentDifficulty: { $ref: '#/components/schemas/Difficulty' }
        lastPracticedDate: { $ref: '#/components/schemas/LocalDate' }
        reviewCount:
          {
            type: integer,
            description: 'Consecutive lessons that began and ended mastered, each on a later date than the lesson before. 0 when not mastered.',
          }
    EarnedBadge:
      type: object
      required: [key, earnedAt]
      properties:
        key: { type: string }
        earnedAt: { type: string, format: date-time }
    DailyReward:
      type: object
      required: [date, rewardKey]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        rewardKey: { type: string, description: 'The story id, or else the activity id.' }
    RecentLesson:
      type: object
      required: [skillId, date, isReview]
      properties:
        skillId: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        isReview: { type: boolean, description: 'The skill was mastered before this lesson.' }
    Progress:
      type: object
      required:
        [
          points,
          currentStreak,
          longestStreak,
          lastActiveDate,
          lastFinishedAt,
          skills,
          badges,
          storyIds,
          activeDates,
          dailyRewards,
          recentAttemptIds,
          recentLessons,
        ]
      properties:
        points: { type: integer }
        currentStreak:
          {
            type: integer,
            description: 'The streak that ends on `lastActiveDate`, however long ago that is.',
          }
        longestStreak: { type: integer }
        lastActiveDate: { type: string, format: date, x-go-type: LocalDate, nullable: true }
        lastFinishedAt: { type: string, format: date-time, nullable: true }
        skills:
          {
            type: array,
            items: { $ref: '#/components/schemas/SkillProgress' },
            description: 'Attempted skills only.',
          }
        badges: { type: array, items: { $ref: '#/components/schemas/EarnedBadge' } }
        storyIds: { type: array, items: { type: string } }
        activeDates:
          {
            type: array,
            items: { $ref: '#/components/schemas/LocalDate' },
            description: 'Ascending; the 62 days that end on `lastActiveDate`.',
          }
        dailyRewards:
          {
            type: array,
            items: { $ref: '#/components/schemas/DailyReward' },
            description: 'The 3 days that end on `lastActiveDate`.',
          }
        recentAttemptIds:
          {
            type: array,
            items: { $ref: '#/components/schemas/Id' },
            description: 'The last 200 attempts received, in order of arrival, which covers two full batches.',
          }
        recentLessons:
          {
            type: array,
            items: { $ref: '#/components/schemas/RecentLesson' },
            description: 'The last 10 exercises, oldest first.',
          }
    OpenAssignment:
      type: object
      required: [id, skillId, dueDate, createdAt, lessonCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        skillId: { type: string }
        dueDate: { type: string, format: date, x-go-type: LocalDate, nullable: true }
        createdAt: { type: string, format: date-time }
        lessonCount:
          {
            type: integer,
            description: 'Lessons of the skill finished since the assignment was made.',
          }
    ChildState:
      type: object
      required: [profile, progress, assignments]
      properties:
        profile: { $ref: '#/components/schemas/ChildProfile' }
        progress: { $ref: '#/components/schemas/Progress' }
        assignments:
          {
            type: array,
            items: { $ref: '#/components/schemas/OpenAssignment' },
            description: 'Earliest due date first, then oldest first.',
          }
    ChildSession:
      type: object
      required: [token, profile, progress, assignments]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/ChildProfile' }
        progress: { $ref: '#/components/schemas/Progress' }
        assignments: { type: array, items: { $ref: '#/components/schemas/OpenAssignment' } }
    ItemResponse:
      type: object
      required: [itemId, answer, usedHint]
      properties:
        itemId: { $ref: '#/components/schemas/CatalogId' }
        answer:
          {
            type: array,
            items: { type: string },
            maxItems: 40,
            description: 'Option indexes in catalog order, or one canonical number.',
          }
        usedHint: { type: boolean }
    Attempt:
      type: object
      required: [id, activityId, startedAt, finishedAt, difficultyServed, responses]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        activityId: { $ref: '#/components/schemas/CatalogId' }
        startedAt: { type: string, format: date-time }
        finishedAt:
          {
            type: string,
            format: date-time,
            description: "Carries the device's UTC offset; its date part is the local date.",
          }
        difficultyServed: { $ref: '#/components/schemas/Difficulty' }
        responses:
          { type: array, items: { $ref: '#/components/schemas/ItemResponse' }, maxItems: 60 }
    AttemptBatch:
      type: object
      required: [sentAt, attempts]
      properties:
        sentAt: { type: string, format: date-time }
        attempts:
          {
            type: array,
            items: { $ref: '#/components/schemas/Attempt' },
            maxItems: 100,
            x-go-type: '[]json.RawMessage',
          }
    AttemptResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string, description: 'As sent. Empty when the attempt has no readable id.' }
        status: { type: string, enum: [accepted, duplicate, rejected] }
        reason: { type: string, description: 'For `rejected`, names the field and any limit.' }
    AttemptBatchResult:
      type: object
      required: [results, progress]
      properties:
        results:
          {
            type: array,
            items: { $ref: '#/components/schemas/AttemptResult' },
            description: 'One per attempt, in request order.',
          }
        progress: { $ref: '#/components/schemas/Progress' }
    ItemReport:
      type: object
      required: [itemId, reason]
      properties:
        itemId: { $ref: '#/components/schemas/CatalogId' }
        reason: { type: string, enum: [wrong_answer, unclear, picture_or_sound] }
    ProgressSummary:
      type: object
      required:
        [
          points,
          streak,
          longestStreak,
          lastActiveDate,
          lastFinishedAt,
          averageMastery,
          attemptedSkillCount,
          masteredSkillCount,
          supportSkillCount,
          isStruggling,
        ]
      properties:
        points: { type: integer }
        streak:
          { type: integer, description: 'As displayed, so 0 once a whole date has been missed.' }
        longestStreak: { type: integer }
        lastActiveDate:
          {
            type: string,
            format: date,
            x-go-type: LocalDate,
            nullable: true,
            description: 'Null means no attempt of any type.',
          }
        lastFinishedAt: { type: string, format: date-time, nullable: true }
        averageMastery:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1,
            nullable: true,
            description: 'Null when no skill has been attempted.',
          }
        attemptedSkillCount: { type: integer }
        masteredSkillCount: { type: integer }
        supportSkillCount: { type: integer }
        isStruggling:
          { type: boolean, description: 'The last two exercises both scored under half.' }
    Child:
      type: object
      required:
        [
          id,
          displayName,
          grade,
          contentLanguage,
          quranEnabled,
          ownerType,
          classId,
          codeUpdatedAt,
          summary,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        contentLanguage: { $ref: '#/components/schemas/Language' }
        quranEnabled: { type: boolean }
        ownerType: { $ref: '#/components/schemas/OwnerType' }
        classId: { type: string, format: uuid, nullable: true }
        codeUpdatedAt: { type: string, format: date-time }
        summary: { $ref: '#/components/schemas/ProgressSummary' }
    ChildList:
      type: object
      required: [children]
      properties:
        children: { type: array, items: { $ref: '#/components/schemas/Child' } }
    CreateChildRequest:
      type: object
      required: [id, idempotencyKey, displayName, grade, contentLanguage]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        grade: { $ref: '#/components/schemas/Grade' }
        contentLanguage: { $ref: '#/components/schemas/Language' }
        quranEnabled: { type: boolean }
    ChildWithCode:
      type: object
      required: [child, code]
      properties:
        child: { $ref: '#/components/schemas/Child' }
        code: { type: string }
    ChildUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        grade: { $ref: '#/components/schemas/Grade' }
        contentLanguage: { $ref: '#/components/schemas/Language' }
        quranEnabled: { type: boolean }
        classId:
          {
            type: string,
            format: uuid,
            description: "Students only. Moving closes the student's open assignments.",
          }
    RegenerateCodesRequest:
      type: object
      required: [idempotencyKey, childIds]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        childIds:
          { type: array, items: { $ref: '#/components/schemas/Id' }, minItems: 1, maxItems: 100 }
    IssuedCode:
      type: object
      required: [childId, displayName, code]
      properties:
        childId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        code: { type: string }
    IssuedCodeList:
      type: object
      required: [codes]
      properties:
        codes:
          {
            type: array,
            items: { $ref: '#/components/schemas/IssuedCode' },
            description: 'In request order.',
          }
    SkillReference:
      type: object
      required: [id, subjectId, grade, titles]
      properties:
        id: { type: string }
        subjectId: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        titles: { $ref: '#/components/schemas/LocalizedString' }
    SkillReport:
      type: object
      required: [skill, mastery, attempts, lastPracticedDate]
      properties:
        skill: { $ref: '#/components/schemas/SkillReference' }
        mastery: { $ref: '#/components/schemas/Mastery' }
        attempts: { type: integer }
        lastPracticedDate: { $ref: '#/components/schemas/LocalDate' }
    SubjectReport:
      type: object
      required: [subject, averageMastery, masteredSkillCount, skillCount]
      properties:
        subject: { $ref: '#/components/schemas/Subject' }
        averageMastery: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        masteredSkillCount: { type: integer }
        skillCount:
          {
            type: integer,
            description: "The skills of the child's grade, plus attempted skills of other grades.",
          }
    DayActivity:
      type: object
      required: [date, activityCount, durationSeconds]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        activityCount: { type: integer }
        durationSeconds:
          { type: integer, description: 'Each activity counts for at most 30 minutes.' }
    WeekSummary:
      type: object
      description: 'The 7 days that end today.'
      required: [activeDayCount, activityCount, durationSeconds, previousActivityCount]
      properties:
        activeDayCount: { type: integer }
        activityCount: { type: integer }
        durationSeconds: { type: integer }
        previousActivityCount: { type: integer, description: 'In the 7 days before.' }
    RecentActivity:
      type: object
      required: [attemptId, activityId, type, finishedAt, correct, total]
      properties:
        attemptId: { $ref: '#/components/schemas/Id' }
        activityId: { type: string }
        type: { $ref: '#/components/schemas/ActivityType' }
        skill: { $ref: '#/components/schemas/SkillReference' }
        title: { type: string }
        finishedAt: { type: string, format: date-time }
        correct: { type: integer }
        total: { type: integer }
    BadgeReport:
      type: object
      required: [badge, earnedAt]
      properties:
        badge: { $ref: '#/components/schemas/Badge' }
        earnedAt: { type: string, format: date-time }
    ChildAssignment:
      type: object
      required: [id, skill, dueDate, createdAt, lessonCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        skill: { $ref: '#/components/schemas/SkillReference' }
        dueDate: { type: string, format: date, x-go-type: LocalDate, nullable: true }
        createdAt: { type: string, format: date-time }
        lessonCount: { type: integer }
    ChildReport:
      type: object
      required:
        [
          child,
          subjects,
          masteredSkills,
          supportSkills,
          days,
          week,
          recentActivities,
          badges,
          assignments,
        ]
      properties:
        child: { $ref: '#/components/schemas/Child' }
        subjects: { type: array, items: { $ref: '#/components/schemas/SubjectReport' } }
        masteredSkills:
          {
            type: array,
            items: { $ref: '#/components/schemas/SkillReport' },
            description: 'Most recently practised first.',
          }
        supportSkills:
          {
            type: array,
            items: { $ref: '#/components/schemas/SkillReport' },
            description: 'Mastery under 0.5 after at least 6 attempts, lowest first.',
          }
        suggestedSkill:
          {
            allOf: [{ $ref: '#/components/schemas/SkillReference' }],
            description: 'What to practise next. Absent when every skill of the grade is mastered or assigned.',
          }
        days:
          {
            type: array,
            items: { $ref: '#/components/schemas/DayActivity' },
            description: 'The 14 days that end today, oldest first.',
          }
        week: { $ref: '#/components/schemas/WeekSummary' }
        recentActivities:
          {
            type: array,
            items: { $ref: '#/components/schemas/RecentActivity' },
            description: 'The last 10, newest first.',
          }
        badges:
          {
            type: array,
            items: { $ref: '#/components/schemas/BadgeReport' },
            description: 'Newest first.',
          }
        assignments:
          {
            type: array,
            items: { $ref: '#/components/schemas/ChildAssignment' },
            description: 'Open ones.',
          }
    SchoolInput:
      type: object
      required: [name, city]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        city: { type: string, minLength: 1, maxLength: 60 }
    School:
      type: object
      required: [id, name, city, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        city: { type: string }
        createdAt: { type: string, format: date-time }
    Administrator:
      type: object
      required: [id, email]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
    Class:
      type: object
      required: [id, name, grade, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        createdAt: { type: string, format: date-time }
    ClassSummary:
      type: object
      required:
        [id, name, grade, studentCount, averageMastery, activeStudentCount, supportStudentCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        studentCount: { type: integer }
        averageMastery: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        activeStudentCount:
          { type: integer, description: 'Students active in the 7 days that end today.' }
        supportStudentCount:
          { type: integer, description: 'Students with a skill that needs support.' }
    SchoolDashboard:
      type: object
      required: [school, administrators, classes]
      properties:
        school: { $ref: '#/components/schemas/School' }
        administrators: { type: array, items: { $ref: '#/components/schemas/Administrator' } }
        classes: { type: array, items: { $ref: '#/components/schemas/ClassSummary' } }
    Invitation:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string, description: '12 characters of the access code alphabet.' }
        expiresAt: { type: string, format: date-time }
    JoinSchoolRequest:
      type: object
      required: [code]
      properties:
        code:
          {
            type: string,
            minLength: 1,
            maxLength: 32,
            description: 'Case, spaces and hyphens are ignored.',
          }
    CreateClassRequest:
      type: object
      required: [id, name, grade]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/ClassName' }
        grade: { $ref: '#/components/schemas/Grade' }
    ClassUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/ClassName' }
        grade: { $ref: '#/components/schemas/Grade' }
    PromoteClassRequest:
      type: object
      required: [toGrade]
      properties:
        toGrade:
          {
            allOf: [{ $ref: '#/components/schemas/Grade' }],
            description: "The class's grade plus 1. Its current grade changes nothing, so a retry is safe.",
          }
        name: { $ref: '#/components/schemas/ClassName' }
    NewStudent:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
    AddStudentsRequest:
      type: object
      required: [idempotencyKey, contentLanguage, students]
      properties:
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        contentLanguage: { $ref: '#/components/schemas/Language' }
        quranEnabled: { type: boolean }
        grade:
          {
            allOf: [{ $ref: '#/components/schemas/Grade' }],
            description: "Defaults to the class's grade.",
          }
        students:
          {
            type: array,
            items: { $ref: '#/components/schemas/NewStudent' },
            minItems: 1,
            maxItems: 100,
          }
    ClassReport:
      type: object
      required: [class, schoolName, students]
      properties:
        class: { $ref: '#/components/schemas/ClassSummary' }
        schoolName: { type: string }
        students: { type: array, items: { $ref: '#/components/schemas/Child' } }
    SkillCell:
      type: object
      required: [childId, mastery, attempts, status]
      properties:
        childId: { $ref: '#/components/schemas/Id' }
        mastery: { $ref: '#/components/schemas/Mastery' }
        attempts: { type: integer }
        status: { type: string, enum: [needs_support, in_progress, mastered] }
    SkillColumn:
      type: object
      required: [skill, averageMastery, cells]
      properties:
        skill: { $ref: '#/components/schemas/SkillReference' }
        averageMastery: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        cells:
          {
            type: array,
            items: { $ref: '#/components/schemas/SkillCell' },
            description: 'Only the students who have attempted the skill.',
          }
    SubjectHeatMap:
      type: object
      required: [subject, skills]
      properties:
        subject: { $ref: '#/components/schemas/Subject' }
        skills:
          {
            type: array,
            items: { $ref: '#/components/schemas/SkillColumn' },
            description: "The skills of the class's grade and any other attempted skill, by grade and order.",
          }
    SupportGroup:
      type: object
      required: [skill, childIds]
      properties:
        skill: { $ref: '#/components/schemas/SkillReference' }
        childIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    StudentName:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
    ClassSkills:
      type: object
      required: [students, subjects, supportGroups]
      properties:
        students: { type: array, items: { $ref: '#/components/schemas/StudentName' } }
        subjects: { type: array, items: { $ref: '#/components/schemas/SubjectHeatMap' } }
        supportGroups:
          {
            type: array,
            items: { $ref: '#/components/schemas/SupportGroup' },
            description: 'Largest first.',
          }
    MissedItem:
      type: object
      required:
        [
          itemId,
          skill,
          language,
          kind,
          promptText,
          correctAnswer,
          commonWrongAnswer,
          commonWrongAnswerCount,
          missCount,
          responseCount,
        ]
      properties:
        itemId: { type: string }
        skill: { $ref: '#/components/schemas/SkillReference' }
        language: { $ref: '#/components/schemas/Language' }
        kind: { $ref: '#/components/schemas/ItemKind' }
        promptText: { type: string }
        correctAnswer:
          { type: array, items: { type: string }, description: 'Option texts, or the number.' }
        commonWrongAnswer: { type: array, items: { type: string } }
        commonWrongAnswerCount: { type: integer }
        missCount: { type: integer }
        responseCount: { type: integer }
    MissedItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MissedItem' } }
    CreateAssignmentRequest:
      type: object
      description: 'A parent sends `childIds`. A school sends `classId`, with `childIds` to choose students.'
      required: [id, skillId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        skillId: { $ref: '#/components/schemas/CatalogId' }
        classId: { $ref: '#/components/schemas/Id' }
        childIds:
          { type: array, items: { $ref: '#/components/schemas/Id' }, minItems: 1, maxItems: 200 }
        dueDate: { $ref: '#/components/schemas/LocalDate' }
    AssignmentTarget:
      type: object
      required: [assignmentId, childId, displayName, status, lessonCount, completedAt, mastery]
      properties:
        assignmentId: { $ref: '#/components/schemas/Id' }
        childId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/AssignmentStatus' }
        lessonCount: { type: integer }
        completedAt: { type: string, format: date-time, nullable: true }
        mastery: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
    Assignment:
      type: object
      required: [id, skill, dueDate, createdAt, students]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        skill: { $ref: '#/components/schemas/SkillReference' }
        dueDate: { type: string, format: date, x-go-type: LocalDate, nullable: true }
        createdAt: { type: string, format: date-time }
        students: { type: array, items: { $ref: '#/components/schemas/AssignmentTarget' } }
    AssignmentList:
      type: object
      required: [assignments]
      properties:
        assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    LiveSubscription:
      type: object
      required: [token]
      properties:
        token: { type: string }
        classId:
          {
            type: string,
            format: uuid,
            description: 'Required of a school administrator. A parent follows all their children.',
          }
    LiveEvent:
      type: object
      description: '`ready` follows the subscription; refetch then, to cover what was missed. `activity` has the three other fields. `changed` means that the roster or assignments changed; refetch. `heartbeat` comes every 25 seconds.'
      required: [type]
      properties:
        type: { type: string, enum: [ready, activity, changed, heartbeat] }
        childId: { $ref: '#/components/schemas/Id' }
        summary: { $ref: '#/components/schemas/ProgressSummary' }
        activity: { $ref: '#/components/schemas/RecentActivity' }
    Subject:
      type: object
      required: [id, key, names, shortNames, minGrade, maxGrade, pathway]
      properties:
        id: { type: string }
        key: { type: string }
        names: { $ref: '#/components/schemas/LocalizedString' }
        shortNames: { $ref: '#/components/schemas/LocalizedString' }
        minGrade: { $ref: '#/components/schemas/Grade' }
        maxGrade: { $ref: '#/components/schemas/Grade' }
        pathway: { type: string, enum: [curriculum, enrichment] }
        language: { $ref: '#/components/schemas/Language' }
    SubjectList:
      type: object
      required: [subjects]
      properties:
        subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
    Skill:
      type: object
      required: [id, subjectId, grade, order, titles, prerequisiteIds]
      properties:
        id: { type: string }
        subjectId: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        order: { type: integer }
        titles: { $ref: '#/components/schemas/LocalizedString' }
        prerequisiteIds: { type: array, items: { type: string } }
        remedialSkillId: { type: string }
    BadgeCriteria:
      type: object
      required: [type, threshold]
      properties:
        type: { type: string, enum: [points, streak, mastered_skills, stories_read] }
        threshold: { type: integer }
    Badge:
      type: object
      required: [id, key, names, criteria]
      properties:
        id: { type: string }
        key: { type: string }
        names: { $ref: '#/components/schemas/LocalizedString' }
        criteria: { $ref: '#/components/schemas/BadgeCriteria' }
    ActivitySummary:
      type: object
      required: [id, type, minGrade, maxGrade]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/ActivityType' }
        minGrade: { $ref: '#/components/schemas/Grade' }
        maxGrade: { $ref: '#/components/schemas/Grade' }
        skillId: { type: string }
        storyId: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        title: { type: string }
        contentHash: { type: string }
        byteSize: { type: integer }
    CatalogIndex:
      type: object
      required: [formatVersion, subjects, skills, badges, activities]
      properties:
        formatVersion: { type: integer }
        subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
        skills: { type: array, items: { $ref: '#/components/schemas/Skill' } }
        badges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        activities: { type: array, items: { $ref: '#/components/schemas/ActivitySummary' } }
    Recording:
      type: object
      required: [targetId, url, byteSize]
      properties:
        targetId:
          {
            type: string,
            description: 'An item id, `<activityId>/<pageNumber>` (from 1) or `quran/<reading>/<surah>/<verse>`.',
          }
        url: { type: string, description: "A path relative to the API's address." }
        byteSize: { type: integer }
    RecordingList:
      type: object
      required: [recordings]
      properties:
        recordings: { type: array, items: { $ref: '#/components/schemas/Recording' } }
    RecordingUpload:
      type: object
      required: [targetId, file]
      properties:
        targetId: { $ref: '#/components/schemas/CatalogId' }
        file: { type: string, format: binary }
    QuranSurah:
      type: object
      required: [number, name, basmala, verses]
      properties:
        number: { type: integer }
        name: { type: string }
        basmala: { type: string, description: 'Shown unnumbered before verse 1.' }
        verses: { type: array, items: { type: string } }
    QuranText:
      type: object
      required: [reading, credit, surahs]
      properties:
        reading: { $ref: '#/components/schemas/Reading' }
        credit: { type: string }
        surahs: { type: array, items: { $ref: '#/components/schemas/QuranSurah' } }
    RecitationSegment:
      type: object
      description: 'A stretch of audio and the verses that it recites, numbered as in its reading. Verse 0 is the basmala.'
      required: [firstVerse, lastVerse, url, byteSize, startMs, endMs]
      properties:
        firstVerse: { type: integer }
        lastVerse: { type: integer }
        url: { type: string, description: "A path relative to the API's address." }
        byteSize: { type: integer, description: 'Of the whole file, which segments may share.' }
        startMs: { type: integer }
        endMs: { type: integer, nullable: true, description: 'Null means the end of the file.' }
    Recitation:
      type: object
      required: [reading, surah, reciter, segments]
      properties:
        reading: { $ref: '#/components/schemas/Reading' }
        surah: { type: integer }
        reciter: { type: string, description: 'Empty when unknown.' }
        segments:
          {
            type: array,
            items: { $ref: '#/components/schemas/RecitationSegment' },
            description: 'In playing order.',
          }
    Quran:
      type: object
      required: [defaultReading, texts, recitations]
      properties:
        defaultReading:
          {
            allOf: [{ $ref: '#/components/schemas/Reading' }],
            description: '`warsh` once its text has been imported.',
          }
        texts: { type: array, items: { $ref: '#/components/schemas/QuranText' } }
        recitations: { type: array, items: { $ref: '#/components/schemas/Recitation' } }
