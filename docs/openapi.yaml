openapi: 3.1.0
info:
  title: Sanara
  version: 0.3.0
  description: 'x-access names the least role that may call a route: anyone, signed in (a temporary password will do),
    figures (a figures-only viewer), viewer, clerk or admin. A record outside a user’s places is not found. A change
    sends the updatedAt that was read; fields left out stay as they are, and read-only ones are ignored.'
servers: [{ url: /api }]
security: [{ token: [] }]
paths:
  /auth/login:
    post:
      summary: Sign in
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                device: { type: [string, 'null'], maxLength: 200 }
                sharedComputer: { type: boolean }
                previousToken: { type: [string, 'null'], maxLength: 1000 }
                email: { type: string, maxLength: 190 }
                password: { type: string, maxLength: 1000 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/logout:
    post:
      summary: End this sign-in
      x-access: signed in
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /auth/logout/late:
    post:
      summary: End a sign-in whose device signed out with no connection
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [stub]
              properties: { stub: { type: string, description: The token without its last 21 characters } }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /auth/me:
    get:
      summary: Read the signed-in user
      x-access: signed in
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/options:
    get:
      summary: Tell whether the site awaits set-up, and whether it sends mail
      x-access: anyone
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { needsSetup: { type: boolean }, sendsMail: { type: boolean } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/password:
    post:
      summary: Change one’s password, which ends one’s other sign-ins
      x-access: signed in
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string, maxLength: 1000 }
                newPassword: { type: string, minLength: 8 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/password/check:
    post:
      summary: Check one’s own password, as after a change whose reply was lost
      x-access: signed in
      requestBody:
        content:
          application/json:
            schema: { type: object, required: [password], properties: { password: { type: string } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/recovery:
    post:
      summary: Mail a code, if the address has an account
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                lang: { type: string, enum: [ar, fr, en] }
                email: { type: string, maxLength: 190 }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /auth/recovery/check:
    post:
      summary: Check a mailed code
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties: { email: { type: string, maxLength: 190 }, code: { type: string } }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /auth/recovery/password:
    post:
      summary: Set a password with a mailed code
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [email, code, newPassword]
              properties:
                email: { type: string, maxLength: 190 }
                code: { type: string }
                newPassword: { type: string, minLength: 8 }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /auth/setup:
    post:
      summary: Create the first administrator
      x-access: anyone
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [organisationName, name, email, password, key]
              properties:
                timeZone: { type: string, maxLength: 64 }
                organisationName: { type: string, maxLength: 150 }
                name: { type: string, minLength: 2, maxLength: 100 }
                email: { type: string, maxLength: 190 }
                password: { type: string, minLength: 8 }
                key: { type: string, description: From the set-up link }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/SignIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /backups:
    get:
      summary: List the nightly snapshots, or tell why the last failed
      x-access: admin
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Backups' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /backups/archive.zip:
    get:
      summary: Download a full archive, encrypted once the recovery key is held
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/vnd.age: {}, application/zip: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /backups/key:
    post:
      summary: See the recovery key, with one’s own password
      x-access: admin
      requestBody:
        content:
          application/json:
            schema: { type: object, required: [password], properties: { password: { type: string } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { type: object, properties: { key: { type: string } } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /backups/key.pdf:
    post:
      summary: Download the recovery key as a page to print, with one’s own password
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/lang' }]
      requestBody:
        content:
          application/json:
            schema: { type: object, required: [password], properties: { password: { type: string } } }
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /backups/key/confirm:
    post:
      summary: Confirm that the key is stored, which encrypts every later backup
      x-access: admin
      requestBody:
        content:
          application/json:
            schema: { type: object, required: [key], properties: { key: { type: string } } }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Refusal' }
  /backups/snapshots:
    post:
      summary: Start a snapshot that is due
      x-access: admin
      responses:
        '202':
          description: Accepted
          content: { application/json: { schema: { $ref: '#/components/schemas/Backups' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /certificates/{code}:
    get:
      summary: Verify a certificate
      x-access: anyone
      security: []
      parameters: [{ $ref: '#/components/parameters/codeInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  valid: { type: boolean }
                  fullName: { type: string }
                  courseTitle: { type: [string, 'null'] }
                  startDate: { type: string, format: date }
                  endDate: { type: string, format: date }
        default: { $ref: '#/components/responses/Refusal' }
  /certificates/{code}/certificate.pdf:
    get:
      summary: Print one certificate
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/codeInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /certificates/{code}/replace:
    post:
      summary: Revoke a certificate, and issue another with today’s facts
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/codeInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { type: object, properties: { code: { type: string } } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /certificates/{code}/revoke:
    post:
      summary: Revoke a certificate
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/codeInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { code: { type: string }, revokedAt: { type: string, format: date-time } }
        default: { $ref: '#/components/responses/Refusal' }
  /changes:
    get:
      summary: Give what changed after a cursor. Only cursor and more are stable; the rest is the app’s own.
      x-access: viewer
      parameters:
        - { name: cursor, in: query, schema: { type: string } }
        - { name: limit, in: query, schema: { type: integer, maximum: 20000, default: 5000 } }
        - { name: unsent, in: query, description: How many changes wait on the device, schema: { type: integer } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, properties: { cursor: { type: string }, more: { type: boolean } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cooperatives:
    get:
      summary: List cooperatives
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/regionId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Cooperative' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a cooperative
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, villageId]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                villageId: { type: string, format: uuid }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cooperatives/{id}:
    get:
      summary: Read a cooperative
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a cooperative
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                villageId: { type: string, format: uuid }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a cooperative that is not in use
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses:
    get:
      summary: List courses
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/kind' }
        - { $ref: '#/components/parameters/archived' }
        - { name: imported, in: query, schema: { type: boolean }, description: Whether it came in as a summary }
        - { name: heldOn, in: query, schema: { type: string, format: date }, description: Only those running that day }
        - { $ref: '#/components/parameters/projectId' }
        - { name: unassigned, in: query, schema: { type: boolean }, description: Only those in no project }
        - name: sort
          in: query
          schema: { type: string, enum: [title, kind, startDate, village, specialty, enrolledCount] }
        - { $ref: '#/components/parameters/order' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Course' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a course
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [title, kind, specialtyId, villageId, startDate, endDate, capacity]
              properties:
                title: { type: string, maxLength: 200 }
                kind: { type: string, enum: [awareness, training, rehabilitation] }
                specialtyId: { type: string, format: uuid }
                subjectIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                villageId: { type: string, format: uuid }
                startDate: { type: string, format: date }
                endDate: { type: string, format: date }
                capacity: { type: integer, minimum: 1, maximum: 500 }
                leadTeacherId: { type: [string, 'null'], format: uuid }
                assistantIds: { type: array, maxItems: 50, items: { type: string, format: uuid } }
                id: { type: string, format: uuid }
                plannedSessions: { type: [integer, 'null'], minimum: 1, maximum: 1000 }
                projectId: { type: [string, 'null'], format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}:
    get:
      summary: Read a course
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a course
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                title: { type: string, maxLength: 200 }
                kind: { type: string, enum: [awareness, training, rehabilitation] }
                specialtyId: { type: string, format: uuid }
                subjectIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                villageId: { type: string, format: uuid }
                startDate: { type: string, format: date }
                endDate: { type: string, format: date }
                capacity: { type: integer, minimum: 1, maximum: 500 }
                leadTeacherId: { type: [string, 'null'], format: uuid }
                assistantIds: { type: array, maxItems: 50, items: { type: string, format: uuid } }
                updatedAt: { type: string, description: As last read }
                plannedSessions: { type: [integer, 'null'], minimum: 1, maximum: 1000 }
                projectId: { type: [string, 'null'], format: uuid }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a course that is not archived, with its enrollments, marks, evaluations and attachments
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses/{id}/archive:
    post:
      summary: Archive a finished course
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/attachments:
    get:
      summary: List a course’s attachments, oldest first
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: 'Attach a file to a course that is not archived: PDF, JPEG or PNG, up to 10 MB'
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, kind]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                kind: { type: string, enum: [signedSheet, handoverList, photo, other] }
                sessionDate: { type: string, format: date, description: One of the course’s days }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/attachments/{attachmentId}:
    get:
      summary: Download an attachment
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { name: attachmentId, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200': { description: OK, content: { application/pdf: {}, image/jpeg: {}, image/png: {} } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete an attachment of a course that is not archived
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { name: attachmentId, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses/{id}/attendance:
    get:
      summary: List a course’s marks
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/sessionDate' }
        - { $ref: '#/components/parameters/studentId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AttendanceRecord' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Save a session, all or none. A row with marked false is the default absence, and replaces no mark.
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [sessionDate, records]
              properties:
                sessionDate: { type: string, format: date }
                records:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    type: object
                    required: [studentId, status]
                    properties:
                      studentId: { type: string, format: uuid }
                      status: { type: string, enum: [present, absent, excused] }
                      marked: { type: boolean }
                      updatedAt: { type: [string, 'null'], format: date-time }
                      seen:
                        type: [object, 'null']
                        properties: { status: { type: [string, 'null'], enum: [present, absent, excused, null] } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AttendanceRecord' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a session
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - name: sessionDate
          in: query
          schema: { type: string, format: date }
          required: true
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses/{id}/certificates:
    get:
      summary: List a course’s certificates
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Certificate' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Issue certificates to all who completed, unless the course is archived. Again gives the same codes.
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties: { studentId: { type: string, format: uuid }, code: { type: string } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/certificates.pdf:
    get:
      summary: Print a course’s certificates
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/documents.zip:
    get:
      summary: Download a course’s documents, with a list of those missing
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/zip: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/enrollments:
    get:
      summary: 'List a course’s students: all of them, unless pageSize is given'
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Enroll students, all or none
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                studentIds: { type: array, maxItems: 500, minItems: 1, items: { type: string, format: uuid } }
              required: [studentIds]
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/enrollments/{studentId}:
    delete:
      summary: Remove an enrollment, with its marks
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/studentIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses/{id}/evaluations:
    get:
      summary: List a course’s evaluations
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Evaluation' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/evaluations/{teacherId}:
    get:
      summary: Read an evaluation
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/teacherIdInPath' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Evaluation' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Evaluate a teacher. Changing an evaluation needs its updatedAt.
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/teacherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [score]
              properties:
                score: { type: integer, minimum: 1, maximum: 5 }
                comment: { type: [string, 'null'], maxLength: 2000 }
                updatedAt: { type: [string, 'null'], format: date-time }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Evaluation' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete an evaluation
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/teacherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /courses/{id}/handover-list.pdf:
    get:
      summary: Print a course’s handovers, for their recipients to sign
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/itemId' }
        - { name: handedOn, in: query, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/head-count:
    put:
      summary: Record an awareness course’s crowd
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                headCountFemale: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
                headCountMale: { type: [integer, 'null'], minimum: 0, maximum: 100000 }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/history:
    get:
      summary: List the changes to a course
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - name: batch
          in: query
          schema: { type: integer }
          description: The id of an entry whose batchSize is over 1, to list its rows
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/kits:
    get:
      summary: List a course’s roll with all that each student has been handed
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/KitRecipient' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/report.pdf:
    get:
      summary: Download a course’s report
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/results:
    get:
      summary: Read each student’s completion, scores and certificates
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  settled: { type: boolean }
                  completionPercent: { type: integer }
                  sessionCount: { type: integer }
                  sessionsCounted: { type: integer, description: The larger of planned and recorded }
                  sessionsNeeded: { type: integer }
                  meanScores: { type: [object, 'null'] }
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        studentId: { type: string, format: uuid }
                        fullName: { type: string }
                        gender: { type: string }
                        presentCount: { type: integer }
                        completed: { type: boolean }
                        scoreBefore: { type: [number, 'null'] }
                        scoreAfter: { type: [number, 'null'] }
                        gain: { type: [number, 'null'] }
                        standing: { type: [string, 'null'] }
                        certificates: { type: array, items: { $ref: '#/components/schemas/Certificate' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/scores:
    put:
      summary: Save test scores, all or none. seen holds the scores as last read.
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                records:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    type: object
                    required: [studentId]
                    properties:
                      studentId: { type: string, format: uuid }
                      scoreBefore: { type: [number, 'null'] }
                      scoreAfter: { type: [number, 'null'] }
                      seen:
                        type: object
                        properties: { scoreBefore: { type: [number, 'null'] }, scoreAfter: { type: [number, 'null'] } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { type: object } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/sessions:
    get:
      summary: List the dates of attendance, with their counts
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        sessionDate: { type: string, format: date }
                        present: { type: integer }
                        absent: { type: integer }
                        excused: { type: integer }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/sign-in-sheet.pdf:
    get:
      summary: Print a sign-in sheet
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/unarchive:
    post:
      summary: Return an archived course to finished
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Course' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /courses/{id}/undertakings.pdf:
    get:
      summary: Print the undertakings, or one student’s
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/studentId' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /dashboard:
    get:
      summary: Count the programme
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  students: { type: integer }
                  courses: { type: object, properties: { active: { type: integer }, archived: { type: integer } } }
                  teachers: { type: integer }
                  bySpecialty:
                    type: array
                    items:
                      type: object
                      properties: { specialtyId: { type: string, format: uuid }, count: { type: integer } }
                  byGender: { type: object, properties: { male: { type: integer }, female: { type: integer } } }
                  attendanceRate: { type: [number, 'null'] }
        default: { $ref: '#/components/responses/Refusal' }
  /data:
    get:
      summary: List the CSV tables that the programme uses
      x-access: viewer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    {
                      type: array,
                      items: { type: object, properties: { name: { type: string }, path: { type: string } } },
                    }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /data-keys:
    get:
      summary: List the data keys that are not revoked
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DataKey' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Make a data key. Only this answer holds the key, and only the first time.
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DataKey' }
      responses:
        '201':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataKey' }
        default: { $ref: '#/components/responses/Refusal' }
  /data-keys/{id}:
    get:
      summary: Read a data key
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataKey' }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change what a data key gives
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DataKey' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataKey' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Revoke a data key
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /data/courses.csv: { $ref: '#/components/pathItems/DataTable' }
  /data/handovers.csv: { $ref: '#/components/pathItems/DataTable' }
  /data/marks.csv: { $ref: '#/components/pathItems/DataTable' }
  /data/participations.csv: { $ref: '#/components/pathItems/DataTable' }
  /data/people.csv: { $ref: '#/components/pathItems/DataTable' }
  /data/visits.csv: { $ref: '#/components/pathItems/DataTable' }
  /devices:
    get:
      summary: List signed-in devices
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - name: sort
          in: query
          schema: { type: string, enum: [userName, device, createdAt, lastSyncAt, status] }
        - { name: silent, in: query, description: Only those that To do counts, schema: { type: boolean } }
        - { $ref: '#/components/parameters/order' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, format: uuid }
                        device: { type: [string, 'null'] }
                        userId: { type: [string, 'null'], format: uuid }
                        userName: { type: [string, 'null'] }
                        status: { type: string }
                        current: { type: boolean }
                        unsentCount: { type: [integer, 'null'] }
                        sharedComputer: { type: boolean }
                        createdAt: { type: string, format: date-time }
                        lastUsedAt: { type: string, format: date-time }
                        lastSyncAt: { type: [string, 'null'], format: date-time }
                        revokedAt: { type: [string, 'null'], format: date-time }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /devices/{id}:
    delete:
      summary: Sign a lost device out
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /double-handovers:
    get:
      summary: List who got an item twice under the same nthTime
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/page' }, { $ref: '#/components/parameters/pageSize' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DoubleHandover' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /download-links:
    post:
      summary: Get a link to a download, good once and for a minute
      x-access: figures
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [url]
              properties: { url: { type: string, description: 'The download’s path and query, without /api' } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                properties:
                  url: { type: string }
                  ticket: { type: string }
                  expiresAt: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Refusal' }
  /due-visits:
    get:
      summary: List the visits that are due, by where people live
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/regionId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DueVisit' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /due-visits/villages:
    get:
      summary: Count the people due a visit in each village
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/regionId' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DueVillage' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /duplicates:
    get:
      summary: List the flagged pairs, then the likely ones
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - name: dismissed
          in: query
          schema: { type: boolean }
          description: List the pairs marked as different people instead
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, description: 'The two ids, joined by a slash' }
                        flagged: { type: boolean }
                        first:
                          type: object
                          properties:
                            id: { type: string, format: uuid }
                            fullName: { type: string }
                            gender: { type: string }
                            birthDate: { type: string, format: date }
                            birthYearOnly: { type: integer }
                            villageId: { type: string, format: uuid }
                            phone: { type: [string, 'null'] }
                            nationalId: { type: [string, 'null'] }
                        second:
                          type: object
                          properties:
                            id: { type: string, format: uuid }
                            fullName: { type: string }
                            gender: { type: string }
                            birthDate: { type: string, format: date }
                            birthYearOnly: { type: integer }
                            villageId: { type: string, format: uuid }
                            phone: { type: [string, 'null'] }
                            nationalId: { type: [string, 'null'] }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /duplicates/{id}/{otherId}:
    get:
      summary: Compare two students, and list where they clash
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/otherIdInPath' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  kept: { $ref: '#/components/schemas/Student' }
                  other: { $ref: '#/components/schemas/Student' }
                  version: { type: integer }
                  flagged: { type: boolean }
                  dismissed: { type: boolean }
                  clashes:
                    type: array
                    items:
                      type: object
                      properties: { key: { type: string }, field: { type: string }, kept: {}, other: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /duplicates/{id}/{otherId}/dismiss:
    post:
      summary: Mark two students as different people
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/otherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
    delete:
      summary: Undo the marking of two students as different people
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/otherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /duplicates/{id}/{otherId}/flag:
    post:
      summary: Flag two students as one person, for an administrator to decide
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/otherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /duplicates/{id}/{otherId}/merge:
    post:
      summary: Merge otherId into id
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/otherIdInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties:
                version: { type: integer, description: From the comparison, minimum: 0, maximum: 9007199254740991 }
                choices:
                  type: object
                  description: By the key of each clash
                  additionalProperties: { enum: [kept, other] }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /exports/register.xlsx:
    get:
      summary: Download every table as one workbook
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/since' }
        - { $ref: '#/components/parameters/until' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /follow-ups:
    get:
      summary: List follow-up visits, the latest first
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/studentId' }
        - { $ref: '#/components/parameters/courseId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/FollowUp' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Record a visit to a student of a course, which may be archived
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { type: string, format: uuid }
                studentId: { type: string, format: uuid }
                courseId: { type: string, format: uuid }
                visitDate: { type: string, format: date }
                outcome: { type: string, enum: [interviewed, notFound, moved, died, refused] }
                applying: { type: [boolean, 'null'] }
                subjectIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
                note: { type: [string, 'null'], maxLength: 1000 }
                answers: { $ref: '#/components/schemas/Answers' }
              required: [studentId, courseId, visitDate, outcome]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/FollowUp' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /follow-ups/{id}:
    get:
      summary: Read a visit
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FollowUp' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a visit
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                updatedAt: { type: string, description: As last read }
                visitDate: { type: string, format: date }
                outcome: { type: string, enum: [interviewed, notFound, moved, died, refused] }
                applying: { type: [boolean, 'null'] }
                subjectIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
                note: { type: [string, 'null'], maxLength: 1000 }
                answers: { $ref: '#/components/schemas/Answers' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FollowUp' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a visit
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /handovers:
    get:
      summary: List handovers, the latest first
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/studentId' }
        - { $ref: '#/components/parameters/courseId' }
        - { $ref: '#/components/parameters/itemId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Handover' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Hand an item to a student of a course, which may be archived
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { type: string, format: uuid }
                studentId: { type: string, format: uuid }
                courseId: { type: string, format: uuid }
                itemId: { type: string, format: uuid }
                quantity: { type: integer, minimum: 1, maximum: 1000000 }
                handedOn: { type: string, format: date }
                nthTime: { type: integer, minimum: 1, maximum: 10000 }
              required: [studentId, courseId, itemId, handedOn]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Handover' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /handovers/{id}:
    get:
      summary: Read a handover
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Handover' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a handover
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                updatedAt: { type: string, description: As last read }
                itemId: { type: string, format: uuid }
                quantity: { type: integer, minimum: 1, maximum: 1000000 }
                handedOn: { type: string, format: date }
                nthTime: { type: integer, minimum: 1, maximum: 10000 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Handover' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a handover
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /health:
    get:
      summary: Tell that the server and its database answer
      x-access: anyone
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { status: { type: string }, serverId: { type: string, format: uuid } }
        default: { $ref: '#/components/responses/Refusal' }
  /history:
    get:
      summary: List changes, sign-ins and downloads
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { name: action, in: query, schema: { type: string } }
        - { name: entity, in: query, schema: { type: string } }
        - name: from
          in: query
          schema: { type: string }
          description: A date or an instant, in UTC
        - { name: before, in: query, schema: { type: string } }
        - name: batch
          in: query
          schema: { type: integer }
          description: The id of an entry whose batchSize is over 1, to list its rows
        - { $ref: '#/components/parameters/studentId' }
        - { $ref: '#/components/parameters/courseId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /history/users:
    get:
      summary: List those whom the history can be filtered by, deleted users included
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, format: uuid }
                        name: { type: string }
                        deleted: { type: boolean }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/{id}:
    get:
      summary: Read a past import
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PastImport' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Undo an import, except for what has since been built on. Regions need an administrator.
      description: A long undo is written in parts. A record that is edited or used before its part stays, and is in `kept`.
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/writeKey' }
        - name: plan
          in: query
          description: From the undo's preview. If the undo would now do something else, it is refused with `undo_changed`.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { type: string, format: uuid }
                  removed: { type: integer }
                  kept:
                    type: array
                    items:
                      type: object
                      properties: { id: { type: string, format: uuid }, reason: { type: string } }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/{id}/undo:
    get:
      summary: Say what undoing an import would remove and keep
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  plan: { type: string }
                  counts: { type: object, additionalProperties: { type: integer } }
                  keptReports: { type: integer, description: How many count the past courses that would change }
                  going: { type: array, maxItems: 500, items: { type: object } }
                  kept: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/participations:
    get:
      summary: List past imports of participations
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/page' }, { $ref: '#/components/parameters/pageSize' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PastImport' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Import past courses, one row for each participation. A preview writes nothing, and answers 200.
      description: It waits for any other import or undo. If others' saves keep getting in its way, it is refused with `import_overtaken`.
      x-access: clerk
      parameters:
        - { name: preview, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/lang' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/participations/failed-rows.xlsx:
    post:
      summary: Download the rows of a file that cannot be imported
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/lang' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/participations/template.xlsx:
    get:
      summary: Download a template
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/lang' }]
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/regions:
    get:
      summary: List past imports of regions
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/page' }, { $ref: '#/components/parameters/pageSize' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PastImport' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Import regions from .xlsx, .xls, .ods or .csv. A preview writes nothing, and answers 200.
      description: It waits for any other import or undo. If others' saves keep getting in its way, it is refused with `import_overtaken`.
      x-access: admin
      parameters:
        - { name: preview, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/lang' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/regions/failed-rows.xlsx:
    post:
      summary: Download the rows of a file that cannot be imported
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/lang' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/regions/template.xlsx:
    get:
      summary: Download a template
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/lang' }]
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/students:
    get:
      summary: List past imports of students
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/page' }, { $ref: '#/components/parameters/pageSize' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PastImport' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Import students from .xlsx, .xls, .ods or .csv. A preview writes nothing, and answers 200.
      description: It waits for any other import or undo. If others' saves keep getting in its way, it is refused with `import_overtaken`.
      x-access: clerk
      parameters:
        - { name: preview, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/lang' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/students/failed-rows.xlsx:
    post:
      summary: Download the rows of a file that cannot be imported
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/lang' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                options: { type: string, description: 'JSON, as docs/importing.md lists' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /imports/students/template.xlsx:
    get:
      summary: Download a template
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/lang' }]
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /indicators:
    get:
      summary: List indicators
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/projectId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Indicator' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add an indicator
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [projectId, name, figure]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                id: { type: string, format: uuid }
                projectId: { type: string, format: uuid }
                figure:
                  type: string
                  enum:
                    - people
                    - women
                    - youth
                    - firstTime
                    - participations
                    - completions
                    - trained
                    - personDays
                    - coursesHeld
                    - tested
                    - improved
                    - due
                    - followedUp
                    - applying
                    - equipped
                filters:
                  type: object
                  properties:
                    regionId: { type: [string, 'null'], format: uuid }
                    cooperativeId: { type: [string, 'null'], format: uuid }
                    specialtyId: { type: [string, 'null'], format: uuid }
                    gender: { type: [string, 'null'], enum: [female, male, null] }
                    kind: { type: [string, 'null'] }
                    placeBy: { type: [string, 'null'], enum: [course, home, null] }
                    answer: { type: [string, 'null'], maxLength: 2000 }
                yearTargets: {}
                finalTarget: { type: [integer, 'null'], minimum: 0, maximum: 1000000000 }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Indicator' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /indicators/{id}:
    get:
      summary: Read an indicator
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Indicator' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change an indicator
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                updatedAt: { type: string, description: As last read }
                projectId: { type: string, format: uuid }
                figure:
                  type: string
                  enum:
                    - people
                    - women
                    - youth
                    - firstTime
                    - participations
                    - completions
                    - trained
                    - personDays
                    - coursesHeld
                    - tested
                    - improved
                    - due
                    - followedUp
                    - applying
                    - equipped
                filters:
                  type: object
                  properties:
                    regionId: { type: [string, 'null'], format: uuid }
                    cooperativeId: { type: [string, 'null'], format: uuid }
                    specialtyId: { type: [string, 'null'], format: uuid }
                    gender: { type: [string, 'null'], enum: [female, male, null] }
                    kind: { type: [string, 'null'] }
                    placeBy: { type: [string, 'null'], enum: [course, home, null] }
                    answer: { type: [string, 'null'], maxLength: 2000 }
                yearTargets: {}
                finalTarget: { type: [integer, 'null'], minimum: 0, maximum: 1000000000 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Indicator' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete an indicator
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /items:
    get:
      summary: List the items of kits
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Item' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add an item
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { type: string, format: uuid }
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
              required: [name]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /items/{id}:
    get:
      summary: Read an item
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change an item
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                updatedAt: { type: string, description: As last read }
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Item' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete an item that has never been handed over
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /likely-matches:
    get:
      summary: List the students whom a person is likely to be
      x-access: viewer
      parameters:
        - name: fullName
          in: query
          schema: { type: string }
          required: true
          example: Awa Ba
        - { $ref: '#/components/parameters/gender' }
        - { name: birthDate, in: query, schema: { type: string } }
        - { name: villageId, in: query, schema: { type: string, format: uuid } }
        - { name: phone, in: query, schema: { type: string } }
        - { name: nationalId, in: query, schema: { type: string } }
        - { $ref: '#/components/parameters/studentId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, format: uuid }
                        fullName: { type: string }
                        gender: { type: string }
                        birthDate: { type: string, format: date }
                        birthYearOnly: { type: integer }
                        villageId: { type: string, format: uuid }
                        phone: { type: [string, 'null'] }
                        nationalId: { type: [string, 'null'] }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /questions:
    get:
      summary: List the programme’s own questions, in the order that they are asked
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { name: about, in: query, schema: { type: string, enum: [student, followUp] } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Question' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a question. A choice with no id is given one.
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Question' } } }
        default: { $ref: '#/components/responses/Refusal' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, about, type]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                about: { type: string, enum: [student, followUp] }
                type: { type: string, enum: [choice, yesNo, number, text] }
                choices:
                  type: array
                  items:
                    type: object
                    required: [name]
                    properties:
                      id: { type: [string, 'null'] }
                      name: { type: string, maxLength: 150 }
                      nameAr: { type: [string, 'null'], maxLength: 150 }
                      nameFr: { type: [string, 'null'], maxLength: 150 }
                      nameEn: { type: [string, 'null'], maxLength: 150 }
                      retired: { type: boolean }
                  maxItems: 50
                sensitive: { type: boolean }
                retired: { type: boolean }
                position: { type: [integer, 'null'], minimum: 1, maximum: 1000000 }
  /questions/{id}:
    get:
      summary: Read a question
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Question' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a question
      description: >-
        Once it is in use, its `type` and `about` are fixed, and a choice in use that is left out is kept as retired.
        Giving it another question’s `position` swaps the two.
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                updatedAt: { type: string, description: As last read }
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                about: { type: string, enum: [student, followUp] }
                type: { type: string, enum: [choice, yesNo, number, text] }
                choices:
                  type: array
                  items:
                    type: object
                    required: [name]
                    properties:
                      id: { type: [string, 'null'] }
                      name: { type: string, maxLength: 150 }
                      nameAr: { type: [string, 'null'], maxLength: 150 }
                      nameFr: { type: [string, 'null'], maxLength: 150 }
                      nameEn: { type: [string, 'null'], maxLength: 150 }
                      retired: { type: boolean }
                  maxItems: 50
                sensitive: { type: boolean }
                retired: { type: boolean }
                position: { type: [integer, 'null'], minimum: 1, maximum: 1000000 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Question' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a question, or retire it if it has answers or an indicator or a kept report counts by it
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /projects:
    get:
      summary: List projects
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Project' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a project
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, startDate]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                id: { type: string, format: uuid }
                funder: { type: [string, 'null'], maxLength: 150 }
                startDate: { type: string, format: date }
                yearStartMonth: { type: integer, minimum: 1, maximum: 12 }
                youthMinAge: { type: [integer, 'null'], minimum: 10, maximum: 100 }
                youthMaxAge: { type: [integer, 'null'], minimum: 10, maximum: 100 }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /projects/{id}:
    get:
      summary: Read a project
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a project
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                updatedAt: { type: string, description: As last read }
                funder: { type: [string, 'null'], maxLength: 150 }
                startDate: { type: string, format: date }
                yearStartMonth: { type: integer, minimum: 1, maximum: 12 }
                youthMinAge: { type: [integer, 'null'], minimum: 10, maximum: 100 }
                youthMaxAge: { type: [integer, 'null'], minimum: 10, maximum: 100 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a project that has no course, with its indicators
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /projects/{id}/progress:
    get:
      summary: Count a project’s indicators against their targets
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Refusal' }
  /projects/{id}/progress.pdf:
    get:
      summary: Download a progress table
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content:
            application/pdf: {}
        default: { $ref: '#/components/responses/Refusal' }
  /projects/{id}/progress.xlsx:
    get:
      summary: Download a progress table
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {}
        default: { $ref: '#/components/responses/Refusal' }
  /projects/{id}/usual-indicators:
    post:
      summary: Add the usual indicators that a project lacks
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Indicator' } }
        default: { $ref: '#/components/responses/Refusal' }
  /project-assignments:
    post:
      summary: Put courses in a project, or with no projectId in none. They may be archived.
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                projectId: { type: [string, 'null'], format: uuid }
                courseIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500 }
  /qualifications:
    get:
      summary: List the qualifications that teachers hold
      x-access: viewer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { items: { type: array, items: { type: string } }, total: { type: integer } }
        default: { $ref: '#/components/responses/Refusal' }
  /reference:
    get:
      summary: Read all the reference lists whole
      x-access: figures
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  merged:
                    type: array
                    description: The ids of merged villages and cooperatives, each with that of the one kept
                    items: { type: object, properties: { id: { type: string }, intoId: { type: string } } }
                  regions: { type: array, items: { $ref: '#/components/schemas/Region' } }
                  cooperatives: { type: array, items: { $ref: '#/components/schemas/Cooperative' } }
                  specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
                  subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
                  projects: { type: array, items: { $ref: '#/components/schemas/Project' } }
        default: { $ref: '#/components/responses/Refusal' }
  /regions:
    get:
      summary: List regions
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/level' }
        - { $ref: '#/components/parameters/parentId' }
        - { $ref: '#/components/parameters/regionId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Region' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a region
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, level]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                level: { type: string, enum: [state, department, municipality, village] }
                parentId: { type: [string, 'null'], format: uuid }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /regions/{id}:
    get:
      summary: Read a region
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a region
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                level: { type: string, enum: [state, department, municipality, village] }
                parentId: { type: [string, 'null'], format: uuid }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a region that is not in use
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /reports/coverage:
    get:
      summary: Count the people of every place or cooperative, zeros included
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/coverageBy' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/projectId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [level, items, total]
                properties:
                  level: { type: string, enum: [state, department, municipality, village, cooperative] }
                  total: { type: integer }
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, format: uuid }
                        name: { type: string }
                        registered: { type: integer }
                        women: { type: integer }
                        trained: { type: integer }
                        womenTrained: { type: integer }
                        lastSession: { type: [string, 'null'], format: date }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/coverage.xlsx:
    get:
      summary: Download the coverage table
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/coverageBy' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/kept:
    get:
      summary: List kept reports
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/page' }, { $ref: '#/components/parameters/pageSize' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PeriodReport' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Freeze a period’s report
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [from, to]
              properties:
                regionId: { type: [string, 'null'], format: uuid }
                cooperativeId: { type: [string, 'null'], format: uuid }
                specialtyId: { type: [string, 'null'], format: uuid }
                gender: { type: [string, 'null'], enum: [female, male] }
                kind: { type: [string, 'null'], description: 'One or more, with commas between them' }
                projectId: { type: [string, 'null'], format: uuid }
                placeBy: { type: [string, 'null'], enum: [course, home] }
                progress:
                  { type: boolean, description: Keep the progress table of projectId. Other filters are then ignored. }
                from: { type: string, format: date }
                to: { type: string, format: date }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodReport' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/kept/{id}:
    get:
      summary: Read a kept report
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodReport' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a kept report
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /reports/kept/{id}/report.pdf:
    get:
      summary: Download a kept report
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/kept/{id}/report.xlsx:
    get:
      summary: Download a kept report
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/lang' }]
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/kept/{id}/differences:
    get:
      summary: List the totals of a kept report that differ today
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                {
                  type: object,
                  properties:
                    {
                      items: { type: array, items: { $ref: '#/components/schemas/Difference' } },
                      total: { type: integer },
                    },
                }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/kept/{id}/differences/records:
    get:
      summary: List the records by which one total differs
      description: A report without `hasRecords`, as those kept before 0.3.0 are, lists none.
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/figure' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { name: indicatorId, in: query, schema: { type: string, format: uuid }, description: For a progress table }
        - { name: span, in: query, schema: { type: string, enum: [period, yearToDate, sinceStart] } }
        - { name: group, in: query, schema: { type: string, enum: [women, youth] } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                {
                  type: object,
                  properties:
                    {
                      items: { type: array, items: { $ref: '#/components/schemas/DifferingRecord' } },
                      total: { type: integer },
                    },
                }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/impact:
    get:
      summary: Count the kept reports that a deletion would make differ
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/studentId' }
        - { $ref: '#/components/parameters/courseId' }
        - { name: sessionDate, in: query, schema: { type: string, format: date }, description: With courseId }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, properties: { keptReports: { type: integer } } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period:
    get:
      summary: Count a period
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PeriodReport' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period.pdf:
    get:
      summary: Download a period’s report
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200': { description: OK, content: { application/pdf: {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period.xlsx:
    get:
      summary: Download a period’s report
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period/names:
    get:
      summary: List the names behind a figure
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/figure' }
        - { $ref: '#/components/parameters/breakdown' }
        - { $ref: '#/components/parameters/groupKey' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                {
                  type: object,
                  properties:
                    {
                      items: { type: array, items: { $ref: '#/components/schemas/FigureEntry' } },
                      total: { type: integer },
                      value: { type: integer, description: The figure },
                    },
                }
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period/names.xlsx:
    get:
      summary: Download the names behind a figure
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/figure' }
        - { $ref: '#/components/parameters/breakdown' }
        - { $ref: '#/components/parameters/groupKey' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {}
        default: { $ref: '#/components/responses/Refusal' }
  /reports/period/evidence.zip:
    get:
      summary: Download those names with their courses’ reports and signed sheets
      description: More than 1,000 courses are refused with 409 `evidence_too_large`.
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/answer' }
        - { $ref: '#/components/parameters/figure' }
        - { $ref: '#/components/parameters/breakdown' }
        - { $ref: '#/components/parameters/groupKey' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200':
          description: OK
          content:
            application/zip: {}
        default: { $ref: '#/components/responses/Refusal' }
  /settings:
    get:
      summary: Read the settings
      x-access: figures
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change the settings that are sent
      description:
        The body may add `seen`, an object of settings as you last read them. If one has changed since, the answer
        is 409 `updated_elsewhere`. `PUT /settings/email` takes it too.
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                organisationName: { type: [string, 'null'], maxLength: 150 }
                timeZone: { type: string, maxLength: 64 }
                publicUrl: { type: [string, 'null'], maxLength: 200 }
                completionPercent: { type: integer, minimum: 1, maximum: 100 }
                youthMinAge: { type: integer, minimum: 10, maximum: 100 }
                youthMaxAge: { type: integer, minimum: 10, maximum: 100 }
                signatoryName: { type: [string, 'null'], maxLength: 100 }
                signatoryTitle: { type: [string, 'null'], maxLength: 150 }
                undertakingAr: { type: [string, 'null'], maxLength: 5000 }
                undertakingFr: { type: [string, 'null'], maxLength: 5000 }
                undertakingEn: { type: [string, 'null'], maxLength: 5000 }
                followUpEnabled: { type: boolean }
                followUpDays: { type: integer, minimum: 1, maximum: 1825 }
                lockMinutes: { type: integer, minimum: 1, maximum: 480 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Settings' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /settings/email:
    get:
      summary: Read the mail settings, without the password
      x-access: admin
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Set the SMTP server
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [host, port, sender]
              properties:
                host: { type: string, maxLength: 253 }
                port: { type: integer, minimum: 1, maximum: 65535 }
                security: { type: string, enum: [starttls, tls, none] }
                username: { type: [string, 'null'], maxLength: 200 }
                password: { type: [string, 'null'], maxLength: 1000 }
                sender: { type: string, maxLength: 190 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MailSettings' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Stop sending mail
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /settings/email/test:
    post:
      summary: Send a test message to oneself with these settings
      x-access: admin
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [host, port, sender]
              properties:
                host: { type: string, maxLength: 253 }
                port: { type: integer, minimum: 1, maximum: 65535 }
                security: { type: string, enum: [starttls, tls, none] }
                username: { type: [string, 'null'], maxLength: 200 }
                password: { type: [string, 'null'], maxLength: 1000 }
                sender: { type: string, maxLength: 190 }
      responses:
        '200': { description: OK, content: { application/json: { schema: { type: object } } } }
        default: { $ref: '#/components/responses/Refusal' }
  /settings/logo:
    get:
      summary: Read the logo as a data address
      x-access: figures
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { type: object, properties: { dataUrl: { type: [string, 'null'] } } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: 'Set the logo: PNG or JPEG, up to 2 MB'
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties: { file: { type: string, contentMediaType: application/octet-stream } }
      responses:
        '200': { description: OK, content: { application/json: { schema: { type: object } } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Remove the logo
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /site/to-do:
    get:
      summary: Count what needs an administrator
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ToDoLine' } }
                  total: { type: integer }
                  isSearching: { type: boolean, description: Duplicates are being looked for. Ask again soon. }
        default: { $ref: '#/components/responses/Refusal' }
  /specialties:
    get:
      summary: List specialties
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a specialty
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Specialty' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /specialties/{id}:
    get:
      summary: Read a specialty
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Specialty' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a specialty
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Specialty' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a specialty that is not in use
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /specialties/training-fields:
    post:
      summary: Add those of the five training fields that are missing
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /students:
    get:
      summary: List students
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/extraSpecialtyId' }
        - { $ref: '#/components/parameters/courseId' }
        - { $ref: '#/components/parameters/gender' }
        - name: sort
          in: query
          schema: { type: string, enum: [name, gender, birthDate, village, specialty, courseCount] }
        - { $ref: '#/components/parameters/order' }
        - { $ref: '#/components/parameters/answer' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Student' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a student
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [fullName, gender, birthDate, villageId, specialtyId]
              properties:
                fullName: { type: string, minLength: 2, maxLength: 100 }
                gender: { type: string, enum: [female, male] }
                birthDate: { type: string, description: 'YYYY-MM-DD, or a year alone' }
                birthYearOnly: { type: boolean }
                nationalId: { type: [string, 'null'], maxLength: 40 }
                phone: { type: [string, 'null'] }
                villageId: { type: string, format: uuid }
                cooperativeId: { type: [string, 'null'], format: uuid }
                specialtyId: { type: string, format: uuid }
                extraSpecialtyId: { type: [string, 'null'], format: uuid }
                id: { type: string, format: uuid }
                answers: { $ref: '#/components/schemas/Answers' }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /students/lookup:
    post:
      summary: Find students in any place by a whole national ID or phone
      description: The caller may then enroll them. Each lookup is noted in the history, and a user has 60 an hour.
      x-access: clerk
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                nationalId: { type: string, maxLength: 40 }
                phone: { type: string, description: Read only when there is no nationalId }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id: { type: string, format: uuid }
                        fullName: { type: string }
                        villageId: { type: string, format: uuid }
        default: { $ref: '#/components/responses/Refusal' }
  /students/{id}:
    get:
      summary: Read a student
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a student
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                fullName: { type: string, minLength: 2, maxLength: 100 }
                gender: { type: string, enum: [female, male] }
                birthDate: { type: string, description: 'YYYY-MM-DD, or a year alone' }
                birthYearOnly: { type: boolean }
                nationalId: { type: [string, 'null'], maxLength: 40 }
                phone: { type: [string, 'null'] }
                villageId: { type: string, format: uuid }
                cooperativeId: { type: [string, 'null'], format: uuid }
                specialtyId: { type: string, format: uuid }
                extraSpecialtyId: { type: [string, 'null'], format: uuid }
                updatedAt: { type: string, description: As last read }
                answers: { $ref: '#/components/schemas/Answers' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a student, with their enrollments, marks, documents and certificates
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - name: updatedAt
          in: query
          schema: { type: string }
          description: When given, a student changed since is not deleted
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /students/{id}/certificates:
    get:
      summary: List a student’s certificates
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Certificate' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /students/{id}/documents/{kind}:
    post:
      summary: 'Upload or replace a document: PDF, JPEG or PNG, up to 10 MB'
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/kindInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, contentMediaType: application/octet-stream }
                id: { type: string, format: uuid, description: 'Each file has a new one, which you may choose' }
                replaces:
                  type: string
                  description:
                    The `uploadedAt` of the document that you saw, or `none`. If the slot differs, the answer is 409
                    `updated_elsewhere`.
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/StudentDocument' } } }
        default: { $ref: '#/components/responses/Refusal' }
    get:
      summary: Download a document
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/kindInPath' }
        - { $ref: '#/components/parameters/lang' }
      responses:
        '200': { description: OK, content: { application/pdf: {}, image/jpeg: {}, image/png: {} } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a document
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/kindInPath' }
        - { $ref: '#/components/parameters/writeKey' }
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /students/{id}/history:
    get:
      summary: List the changes to a student
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - name: batch
          in: query
          schema: { type: integer }
          description: The id of an entry whose batchSize is over 1, to list its rows
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /students/export.xlsx:
    get:
      summary: Download the filtered students
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/cooperativeId' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/extraSpecialtyId' }
        - { $ref: '#/components/parameters/courseId' }
        - { $ref: '#/components/parameters/gender' }
        - name: sort
          in: query
          schema: { type: string, enum: [name, gender, birthDate, village, specialty, courseCount] }
        - { $ref: '#/components/parameters/order' }
        - { $ref: '#/components/parameters/lang' }
        - { $ref: '#/components/parameters/answer' }
      responses:
        '200':
          description: OK
          content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
        default: { $ref: '#/components/responses/Refusal' }
  /subjects:
    get:
      summary: List subjects
      x-access: figures
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/specialtyId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Subject' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a subject
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, specialtyId]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                specialtyId: { type: string, format: uuid }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Subject' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /subjects/{id}:
    get:
      summary: Read a subject
      x-access: figures
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Subject' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a subject
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, maxLength: 150 }
                nameAr: { type: [string, 'null'], maxLength: 150 }
                nameFr: { type: [string, 'null'], maxLength: 150 }
                nameEn: { type: [string, 'null'], maxLength: 150 }
                specialtyId: { type: string, format: uuid }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Subject' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a subject that is not in use
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /teachers:
    get:
      summary: List teachers
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/gender' }
        - { $ref: '#/components/parameters/role' }
        - { $ref: '#/components/parameters/qualification' }
        - { $ref: '#/components/parameters/active' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/courseId' }
        - name: sort
          in: query
          schema: { type: string, enum: [name, gender, role, courseCount, averageScore] }
        - { $ref: '#/components/parameters/order' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Teacher' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a teacher
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, gender, role]
              properties:
                name: { type: string, minLength: 2, maxLength: 100 }
                gender: { type: string, enum: [female, male] }
                role: { type: string, enum: [teacher, assistant] }
                phone: { type: [string, 'null'] }
                specialtyIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                qualifications: { type: array, maxItems: 30, items: { type: string } }
                active: { type: boolean }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Teacher' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /teachers/{id}:
    get:
      summary: Read a teacher
      x-access: viewer
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Teacher' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a teacher
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, minLength: 2, maxLength: 100 }
                gender: { type: string, enum: [female, male] }
                role: { type: string, enum: [teacher, assistant] }
                phone: { type: [string, 'null'] }
                specialtyIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                qualifications: { type: array, maxItems: 30, items: { type: string } }
                active: { type: boolean }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Teacher' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a teacher who has no courses
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /to-do:
    get:
      summary: Count what needs action. With a period, only what bears on its report.
      x-access: viewer
      parameters:
        - { $ref: '#/components/parameters/since' }
        - { $ref: '#/components/parameters/until' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ToDoLine' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /to-do/{line}:
    get:
      summary: List the courses or students of one line
      x-access: viewer
      parameters:
        - name: line
          in: path
          required: true
          schema: { type: string, enum: [dropouts, rolls, certificates, undertakings, signedSheets] }
        - { $ref: '#/components/parameters/since' }
        - { $ref: '#/components/parameters/until' }
        - { $ref: '#/components/parameters/regionId' }
        - { $ref: '#/components/parameters/placeBy' }
        - { $ref: '#/components/parameters/specialtyId' }
        - { $ref: '#/components/parameters/kinds' }
        - { $ref: '#/components/parameters/projectId' }
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items: { type: array, items: { type: object } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /time-zones:
    get:
      summary: List time zones
      x-access: anyone
      security: []
      parameters: [{ $ref: '#/components/parameters/lang' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties: { id: { type: string, format: uuid }, country: { type: [string, 'null'] } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
  /uploads/{id}:
    put:
      summary: Send a piece of a file, under an id of your choice
      description:
        'An empty piece asks how much has arrived. Once all has, any route that takes a multipart `file` takes the
        JSON `{ "upload": { "id", "size", "name" } }` in its place, with its other fields beside it.'
      x-access: clerk
      parameters:
        - { $ref: '#/components/parameters/idInPath' }
        - { name: offset, in: query, required: true, schema: { type: integer, minimum: 0 } }
      requestBody: { content: { application/octet-stream: {} } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, properties: { received: { type: integer, description: The next offset } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users:
    get:
      summary: List users
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/page' }
        - { $ref: '#/components/parameters/pageSize' }
        - { $ref: '#/components/parameters/search' }
        - { $ref: '#/components/parameters/role' }
        - { $ref: '#/components/parameters/active' }
        - name: sort
          in: query
          schema: { type: string, enum: [name, email, role, status] }
        - { $ref: '#/components/parameters/order' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/User' } }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a user, with a temporary password
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, role, email, password]
              properties:
                name: { type: string, minLength: 2, maxLength: 100 }
                role: { type: string, enum: [admin, clerk, viewer] }
                regionIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                figuresOnly: { type: boolean }
                email: { type: string, maxLength: 190 }
                password: { type: string, minLength: 8 }
                id: { type: string, format: uuid }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /users/{id}:
    get:
      summary: Read a user
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
    put:
      summary: Change a user
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [updatedAt]
              properties:
                name: { type: string, minLength: 2, maxLength: 100 }
                role: { type: string, enum: [admin, clerk, viewer] }
                regionIds: { type: array, maxItems: 100, items: { type: string, format: uuid } }
                figuresOnly: { type: boolean }
                active: { type: boolean }
                updatedAt: { type: string, description: As last read }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a user, unless they are the last administrator
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      responses: { '204': { description: Done }, default: { $ref: '#/components/responses/Refusal' } }
  /users/{id}/password:
    post:
      summary: Give a user a temporary password
      x-access: admin
      parameters: [{ $ref: '#/components/parameters/idInPath' }, { $ref: '#/components/parameters/writeKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties: { password: { type: string, minLength: 8 } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /writes:
    post:
      summary: Make up to 500 writes to the register, in order, each as if sent alone under its key
      description:
        The body may be sent with Content-Encoding gzip, and holds up to 8 MB before that. A refusal stops no other
        write. A result of 500 or more is the last; send that write and the rest again. For a write that a device can
        queue, a success gives at most the id of its record.
      x-access: clerk
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [writes]
              properties:
                writes:
                  type: array
                  maxItems: 500
                  items:
                    type: object
                    required: [key, method, path]
                    properties:
                      key: { type: string, maxLength: 200, description: Its Idempotency-Key }
                      method: { type: string, examples: [POST] }
                      path: { type: string, examples: [/students] }
                      body: { type: object }
                      savedAt: { type: string, format: date-time, description: 'When it was made, for History' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { results: { type: array, items: { $ref: '#/components/schemas/WriteResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /writes/{key}:
    get:
      summary: Give the answer to one’s own earlier write, or 404 if it never arrived
      x-access: viewer
      parameters: [{ name: key, in: path, required: true, schema: { type: string } }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WriteResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Give up on one’s own write that the server keeps failing on, so that no try of it can still land
      description:
        Gives the write’s answer if it has one, and undoes nothing. Otherwise its answer is from now on a 409 with the
        code `server_error`, which ends any batch that holds it, and the write can only be made under another key.
      x-access: clerk
      parameters: [{ name: key, in: path, required: true, schema: { type: string, maxLength: 200 } }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WriteResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /writes/{key}/seal:
    post:
      summary: Give the secrets under which a device seals one’s own earlier write, once its record is out of sight
      description:
        Without a `salt`, it gives new ones, from each of the site’s keys. With one, it gives the same again if a
        restore has lost the write, and otherwise 404.
      x-access: viewer
      parameters: [{ name: key, in: path, required: true, schema: { type: string } }]
      requestBody:
        content:
          application/json:
            schema: { type: object, properties: { salt: { type: string, maxLength: 200 } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties: { salt: { type: string }, secrets: { type: array, items: { type: string } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cooperatives/{id}/confirm:
    post:
      summary: Confirm a proposed cooperative
      x-access: admin
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/writeKey' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /regions/{id}/confirm:
    post:
      summary: Confirm a proposed village
      x-access: admin
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/writeKey' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cooperatives/{id}/merge:
    post:
      summary: Merge a cooperative into another
      description: Its members move, and keep their `updatedAt`. Its id stays an alias of the one kept.
      x-access: admin
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/writeKey' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [intoId]
              properties: { intoId: { type: string, format: uuid } }
  /regions/{id}/merge:
    post:
      summary: Merge a village into another
      description:
        Its students, courses and cooperatives move, and keep their `updatedAt`. Cooperatives of one name become
        one. Its id stays an alias of the village kept.
      x-access: admin
      parameters:
        - { name: id, in: path, required: true, schema: { type: string } }
        - { $ref: '#/components/parameters/writeKey' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [intoId]
              properties: { intoId: { type: string, format: uuid } }
  /cooperative-proposals:
    post:
      summary: Propose a cooperative, which can be used at once
      description: If the village has one of that name, the answer is that one, and an `id` sent stays an alias of it.
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses:
        '201':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Cooperative' } } }
        default: { $ref: '#/components/responses/Refusal' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, villageId]
              properties:
                {
                  id: { type: string, format: uuid },
                  name: { type: string, maxLength: 150 },
                  villageId: { type: string, format: uuid },
                }
  /village-proposals:
    post:
      summary: Propose a village, which can be used at once
      description: If the municipality has one of that name, the answer is that one, and an `id` sent stays an alias of it.
      x-access: clerk
      parameters: [{ $ref: '#/components/parameters/writeKey' }]
      responses:
        '201':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Region' } } }
        default: { $ref: '#/components/responses/Refusal' }
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [name, parentId]
              properties:
                {
                  id: { type: string, format: uuid },
                  name: { type: string, maxLength: 150 },
                  parentId: { type: string, format: uuid },
                }
components:
  securitySchemes:
    token: { type: http, scheme: bearer }
    dataKey: { type: http, scheme: basic, description: A data key as the password. It also serves as a bearer token. }
  pathItems:
    DataTable:
      get:
        summary: Stream one table as CSV, to a user or to a data key. See data.md.
        x-access: viewer
        security: [{ token: [] }, { dataKey: [] }]
        parameters:
          - { $ref: '#/components/parameters/since' }
          - { $ref: '#/components/parameters/until' }
          - { $ref: '#/components/parameters/regionId' }
          - { $ref: '#/components/parameters/cooperativeId' }
          - { $ref: '#/components/parameters/specialtyId' }
          - { $ref: '#/components/parameters/gender' }
          - { $ref: '#/components/parameters/kinds' }
          - { $ref: '#/components/parameters/projectId' }
          - { $ref: '#/components/parameters/placeBy' }
          - { $ref: '#/components/parameters/answer' }
          - { $ref: '#/components/parameters/lang' }
        responses:
          '200':
            description: OK
            content: { text/csv: {} }
          default: { $ref: '#/components/responses/Refusal' }
  parameters:
    answer:
      name: answer
      in: query
      description: >-
        Pairs of `questionId:value` with commas between them, all of which must hold. The value is a choice’s id,
        `true`, `false` or `notAsked`. A viewer gets 403 for a sensitive question.
      schema: { type: string }
    page: { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 1000000 } }
    pageSize:
      name: pageSize
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
    search:
      name: search
      in: query
      schema: { type: string, maxLength: 200 }
      description: Ignores case, accents, apostrophes, hamza forms, vowel marks and word order
    order: { name: order, in: query, schema: { type: string, enum: [asc, desc] } }
    regionId:
      name: regionId
      in: query
      schema: { type: string, format: uuid }
      description: A place at any level
    cooperativeId: { name: cooperativeId, in: query, schema: { type: string, format: uuid } }
    specialtyId: { name: specialtyId, in: query, schema: { type: string, format: uuid } }
    extraSpecialtyId: { name: extraSpecialtyId, in: query, schema: { type: string, format: uuid } }
    courseId: { name: courseId, in: query, schema: { type: string, format: uuid } }
    studentId: { name: studentId, in: query, schema: { type: string, format: uuid } }
    itemId: { name: itemId, in: query, schema: { type: string, format: uuid } }
    parentId: { name: parentId, in: query, schema: { type: string, format: uuid } }
    gender: { name: gender, in: query, schema: { type: string, enum: [female, male] } }
    role:
      name: role
      in: query
      schema: { type: string, enum: [teacher, assistant, admin, clerk, viewer] }
    projectId: { name: projectId, in: query, schema: { type: string, format: uuid } }
    figure:
      name: figure
      in: query
      required: true
      example: people
      schema:
        type: string
        enum:
          [
            people,
            women,
            youth,
            firstTime,
            participations,
            completions,
            trained,
            personDays,
            coursesHeld,
            tested,
            improved,
            due,
            followedUp,
            applying,
            equipped,
            quantity,
          ]
    breakdown:
      name: breakdown
      in: query
      schema:
        { type: string, enum: [byMonth, byGender, byAge, byPlace, bySpecialty, byKind, byProject, bySubject, byItem] }
    groupKey: { name: key, in: query, schema: { type: string }, description: The group within that breakdown }
    placeBy:
      name: placeBy
      in: query
      schema: { type: string, enum: [course, home] }
      description: Whether regionId and byPlace go by where a course was held, as they do by default, or where people live
    kinds:
      name: kind
      in: query
      schema: { type: string }
      description: One or more of awareness, training and rehabilitation, with commas between them
    kind:
      name: kind
      in: query
      schema: { type: string, enum: [awareness, training, rehabilitation] }
    level:
      name: level
      in: query
      schema: { type: string, enum: [state, department, municipality, village] }
    qualification: { name: qualification, in: query, schema: { type: string, maxLength: 200 } }
    archived: { name: archived, in: query, schema: { type: boolean } }
    active: { name: active, in: query, schema: { type: boolean } }
    sessionDate: { name: sessionDate, in: query, schema: { type: string, format: date } }
    lang:
      name: lang
      in: query
      schema: { type: string, enum: [ar, fr, en], default: en }
    writeKey:
      name: Idempotency-Key
      in: header
      description: A repeat by the same user gets the first answer, and changes nothing.
      schema: { type: string, maxLength: 200 }
    from:
      name: from
      in: query
      required: true
      example: '2020-01-01'
      schema: { type: string, format: date }
    to:
      name: to
      in: query
      required: true
      example: '2099-12-31'
      schema: { type: string, format: date }
    coverageBy: { name: by, in: query, schema: { type: string, enum: [place, cooperative], default: place } }
    since: { name: from, in: query, schema: { type: string, format: date } }
    until: { name: to, in: query, schema: { type: string, format: date } }
    idInPath: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    otherIdInPath: { name: otherId, in: path, required: true, schema: { type: string, format: uuid } }
    studentIdInPath: { name: studentId, in: path, required: true, schema: { type: string, format: uuid } }
    teacherIdInPath: { name: teacherId, in: path, required: true, schema: { type: string, format: uuid } }
    codeInPath: { name: code, in: path, required: true, schema: { type: string } }
    kindInPath:
      name: kind
      in: path
      required: true
      schema: { type: string, enum: [undertaking, certificate] }
  responses:
    Refusal:
      description:
        400 bad input, 401 not signed in, 403 not allowed, 404 not found, 409 refused by a record’s state, 413 too
        large, 415 wrong type of file, 429 too many tries, 507 disk full
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    DataKey:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 100 }
        withNames: { type: boolean, default: false }
        projectId: { type: [string, 'null'], format: uuid }
        regionIds: { type: array, items: { type: string, format: uuid }, maxItems: 100 }
        key: { type: string, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        lastUsedAt: { type: [string, 'null'], format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time }
    ToDoLine:
      type: object
      required: [line, count]
      properties:
        line: { type: string }
        count: { type: integer }
        unsentCount: { type: integer, description: What the silent devices last reported }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable. Programs should read this. }
        message: { type: string, description: In English }
        fields:
          type: object
          additionalProperties: { type: string }
          description: A message for each field at fault
        fieldCodes: { type: object, additionalProperties: { type: string } }
        unlisted: { type: boolean, description: 'With `signed_out`: the server has no record of this sign-in' }
        values: { type: object, description: The figures in the message }
        current: { type: [object, 'null'], description: 'With updated_elsewhere, the copy on the server' }
        rows:
          type: array
          description: The rows of a sheet that are at fault
          items:
            type: object
            properties:
              studentId: { type: string, format: uuid }
              code: { type: string }
              current: { type: [object, 'null'] }
    WriteResult:
      type: object
      required: [key, status]
      properties:
        key: { type: string }
        status: { type: integer }
        body: { type: [object, 'null'] }
        stamp:
          { type: integer, description: 'Missing when the write was not judged, and may be sent again under its key' }
    User:
      type: object
      properties:
        id: { type: string, format: uuid }
        authId: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        role: { type: string }
        regionIds:
          type: array
          description: The places where they work, at any level. None means everywhere, as for every administrator.
          items: { type: string, format: uuid }
        figuresOnly: { type: boolean, description: A viewer who is shown no student }
        active: { type: boolean }
        mustChangePassword: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    Region:
      x-record: regions
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        level: { type: string }
        parentId: { type: [string, 'null'], format: uuid }
        updatedAt: { type: string, format: date-time }
        proposed: { type: boolean }
    Cooperative:
      x-record: cooperatives
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        villageId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        proposed: { type: boolean }
    Item:
      x-record: items
      type: object
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
    FollowUp:
      x-record: followUps
      type: object
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        applying: { type: [boolean, 'null'], description: Null unless it was asked at an interview }
        studentId: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        visitDate: { type: string, format: date }
        outcome: { type: string }
        subjectIds: { type: array, items: { type: string, format: uuid } }
        note: { type: [string, 'null'] }
        answers: { $ref: '#/components/schemas/Answers' }
    Handover:
      x-record: handovers
      type: object
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        nthTime: { type: integer, description: 'Send 2, then 3, to give someone the same item again on purpose' }
        studentId: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        itemId: { type: string, format: uuid }
        quantity: { type: integer }
        handedOn: { type: string, format: date }
    DueVisit:
      type: object
      properties:
        studentId: { type: string, format: uuid }
        fullName: { type: string }
        gender: { type: string }
        birthDate: { type: string, format: date }
        birthYearOnly: { type: boolean }
        phone: { type: [string, 'null'] }
        villageId: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        title: { type: string }
        subjectIds: { type: array, items: { type: string, format: uuid } }
        dueOn: { type: string, format: date }
        triedOn: { type: [string, 'null'], description: When they were last not found }
    DueVillage:
      type: object
      properties:
        villageId: { type: string, format: uuid }
        people: { type: integer }
        dueOn: { type: string, format: date, description: The earliest }
    KitRecipient:
      type: object
      properties:
        studentId: { type: string, format: uuid }
        fullName: { type: string }
        gender: { type: string }
        namesake: { type: [object, 'null'] }
        completed: { type: boolean }
        died: { type: boolean }
        handovers: { type: array, items: { $ref: '#/components/schemas/Handover' } }
    DoubleHandover:
      type: object
      properties:
        studentId: { type: string, format: uuid }
        fullName: { type: string }
        itemId: { type: string, format: uuid }
        handovers: { type: array, items: { $ref: '#/components/schemas/Handover' } }
    Answers:
      type: object
      description: >-
        By question id: a choice’s id, true or false, a number or a text. A question that was not asked is absent. An
        edit keeps the answers that it leaves out, and null takes one back. Viewers get no sensitive answer.
      additionalProperties: { type: [string, number, boolean, 'null'] }
    Question:
      x-record: questions
      type: object
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        about: { type: string }
        type: { type: string }
        choices:
          type: array
          items:
            type: object
            required: [name]
            properties:
              id: { type: [string, 'null'] }
              name: { type: string, maxLength: 150 }
              nameAr: { type: [string, 'null'], maxLength: 150 }
              nameFr: { type: [string, 'null'], maxLength: 150 }
              nameEn: { type: [string, 'null'], maxLength: 150 }
              retired: { type: boolean }
        sensitive: { type: boolean }
        retired: { type: boolean }
        position: { type: [integer, 'null'] }
    Project:
      x-record: projects
      type: object
      description: A youth age that is null is the organisation’s.
      properties:
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        funder: { type: [string, 'null'] }
        startDate: { type: string, format: date }
        yearStartMonth: { type: integer }
        youthMinAge: { type: [integer, 'null'] }
        youthMaxAge: { type: [integer, 'null'] }
    Indicator:
      x-record: indicators
      type: object
      properties:
        id: { type: string, format: uuid }
        filters: { type: object, description: 'Those of the period report, but for projectId' }
        yearTargets: { type: object, description: 'By the year in which a project’s year starts, as in {"2026": 500}' }
        updatedAt: { type: string, format: date-time }
        projectId: { type: string, format: uuid }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        figure: { type: string }
        finalTarget: { type: [integer, 'null'] }
    Specialty:
      x-record: specialties
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        updatedAt: { type: string, format: date-time }
    Subject:
      x-record: subjects
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameAr: { type: [string, 'null'] }
        nameFr: { type: [string, 'null'] }
        nameEn: { type: [string, 'null'] }
        specialtyId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
    Student:
      x-record: students
      type: object
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        gender: { type: string }
        birthDate: { type: string, format: date }
        birthYearOnly: { type: boolean }
        nationalId: { type: [string, 'null'] }
        phone: { type: [string, 'null'] }
        villageId: { type: string, format: uuid }
        stateId: { type: string, format: uuid }
        departmentId: { type: string, format: uuid }
        municipalityId: { type: string, format: uuid }
        cooperativeId: { type: [string, 'null'], format: uuid }
        specialtyId: { type: string, format: uuid }
        extraSpecialtyId: { type: [string, 'null'], format: uuid }
        presentCount: { type: integer }
        absentCount: { type: integer }
        excusedCount: { type: integer }
        createdBy: { type: [string, 'null'] }
        updatedAt: { type: string, format: date-time }
        courseCount: { type: integer }
        documentKinds: { type: array, items: { type: string } }
        attendanceRate: { type: [number, 'null'] }
        enrollments:
          type: array
          items:
            type: object
            properties:
              courseId: { type: string, format: uuid }
              studentId: { type: string, format: uuid }
              id: { type: string, format: uuid }
              enrolledAt: { type: string, format: date-time }
              presentCount: { type: integer }
              absentCount: { type: integer }
              excusedCount: { type: integer }
              firstPresentOn: { type: [string, 'null'], format: date }
              lastPresentOn: { type: [string, 'null'], format: date }
              scoreBefore: { type: [number, 'null'] }
              scoreAfter: { type: [number, 'null'] }
              title: { type: string }
              kind: { type: string }
              startDate: { type: string, format: date }
              endDate: { type: string, format: date }
              archivedAt: { type: [string, 'null'], format: date-time }
              sessionCount: { type: integer }
              subjectIds: { type: array, items: { type: string, format: uuid } }
              attendanceRate: { type: [number, 'null'] }
              status: { type: string }
              mayVisit: { type: boolean, description: The course or the student’s home lies in the caller’s places }
        documents: { type: array, items: { $ref: '#/components/schemas/StudentDocument' } }
        answers: { $ref: '#/components/schemas/Answers' }
      description: Lists add courseCount and documentKinds. Reading one adds enrollments and documents.
    Teacher:
      x-record: teachers
      type: object
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        gender: { type: string }
        role: { type: string }
        phone: { type: [string, 'null'] }
        specialtyIds: { type: array, items: { type: string, format: uuid } }
        qualifications: { type: array, items: { type: string } }
        active: { type: boolean }
        updatedAt: { type: string, format: date-time }
        courseCount: { type: integer }
        averageScore: { type: [number, 'null'] }
        history:
          type: array
          items:
            type: object
            properties:
              courseId: { type: string, format: uuid }
              title: { type: string }
              kind: { type: string }
              villageId: { type: string, format: uuid }
              role: { type: string }
              startDate: { type: string, format: date }
              endDate: { type: string, format: date }
              archivedAt: { type: [string, 'null'], format: date-time }
              score: { type: [integer, 'null'] }
              comment: { type: [string, 'null'] }
              status: { type: string }
      description: Lists leave out history.
    Course:
      x-record: courses
      type: object
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        kind: { type: string }
        specialtyId: { type: string, format: uuid }
        subjectIds: { type: array, items: { type: string } }
        villageId: { type: string, format: uuid }
        stateId: { type: string, format: uuid }
        departmentId: { type: string, format: uuid }
        municipalityId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        capacity: { type: integer }
        sessionCount: { type: integer }
        headCountFemale: { type: [integer, 'null'] }
        headCountMale: { type: [integer, 'null'] }
        archivedAt: { type: [string, 'null'], format: date-time }
        completionPercent: { type: [integer, 'null'], description: The share that it was archived with }
        updatedAt: { type: string, format: date-time }
        status: { type: string }
        enrolledCount: { type: integer }
        attendanceRate: { type: [number, 'null'] }
        leadTeacherId: { type: [string, 'null'], format: uuid }
        assistantIds: { type: array, items: { type: string } }
        staff:
          type: array
          items:
            type: object
            properties:
              courseId: { type: string, format: uuid }
              teacherId: { type: string, format: uuid }
              role: { type: string }
              name: { type: string }
              gender: { type: string }
              evaluation: { oneOf: [{ $ref: '#/components/schemas/Evaluation' }, { type: 'null' }] }
        plannedSessions: { type: [integer, 'null'] }
        projectId: { type: [string, 'null'], format: uuid }
    Enrollment:
      type: object
      properties:
        courseId: { type: string, format: uuid }
        studentId: { type: string, format: uuid }
        id: { type: string, format: uuid }
        enrolledAt: { type: string, format: date-time }
        presentCount: { type: integer }
        absentCount: { type: integer }
        excusedCount: { type: integer }
        firstPresentOn: { type: [string, 'null'], format: date }
        lastPresentOn: { type: [string, 'null'], format: date }
        scoreBefore: { type: [number, 'null'] }
        scoreAfter: { type: [number, 'null'] }
        fullName: { type: string }
        gender: { type: string }
        birthDate: { type: string, format: date }
        birthYearOnly: { type: boolean }
        nationalId: { type: [string, 'null'] }
        phone: { type: [string, 'null'] }
        villageId: { type: string, format: uuid }
        hasUndertaking: { type: boolean }
        attendanceRate: { type: [number, 'null'] }
    AttendanceRecord:
      type: object
      properties:
        id: { type: string, format: uuid }
        enrollmentId: { type: string, format: uuid }
        studentId: { type: string, format: uuid }
        sessionDate: { type: string, format: date }
        status: { type: string }
        marked: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Evaluation:
      type: object
      properties:
        courseId: { type: string, format: uuid }
        teacherId: { type: string, format: uuid }
        id: { type: string, format: uuid }
        score: { type: [integer, 'null'] }
        comment: { type: [string, 'null'] }
        createdBy: { type: [string, 'null'] }
        updatedAt: { type: string, format: date-time }
    StudentDocument:
      type: object
      properties:
        studentId: { type: string, format: uuid }
        kind: { type: string }
        id: { type: string, format: uuid }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        uploadedAt: { type: string, format: date-time }
    Attachment:
      type: object
      properties:
        id: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        kind: { type: string }
        sessionDate: { type: [string, 'null'], format: date }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        uploadedAt: { type: string, format: date-time }
    Certificate:
      type: object
      properties:
        code: { type: string }
        courseId: { type: string, format: uuid }
        studentId: { type: string, format: uuid }
        facts:
          type: object
          properties:
            fullName: { type: string }
            gender: { type: string }
            title: { type: string }
            kind: { type: string }
            startDate: { type: string, format: date }
            endDate: { type: string, format: date }
            specialty:
              type: object
              properties:
                name: { type: string }
                nameAr: { type: [string, 'null'] }
                nameFr: { type: [string, 'null'] }
                nameEn: { type: [string, 'null'] }
            place:
              type: object
              properties:
                name: { type: string }
                nameAr: { type: [string, 'null'] }
                nameFr: { type: [string, 'null'] }
                nameEn: { type: [string, 'null'] }
            organisationName: { type: [string, 'null'] }
            signatoryName: { type: [string, 'null'] }
            signatoryTitle: { type: [string, 'null'] }
            issuedOn: { type: string, format: date }
        issuedAt: { type: string, format: date-time }
        revokedAt: { type: [string, 'null'], format: date-time }
        completed: { type: boolean }
        archived: { type: boolean, description: Whether its course is }
        status: { type: string }
    Settings:
      x-record: settings
      type: object
      properties:
        undertakingEn: { type: [string, 'null'] }
        undertakingFr: { type: [string, 'null'] }
        undertakingAr: { type: [string, 'null'] }
        signatoryTitle: { type: [string, 'null'] }
        signatoryName: { type: [string, 'null'] }
        youthMaxAge: { type: integer }
        youthMinAge: { type: integer }
        completionPercent: { type: integer }
        publicUrl: { type: [string, 'null'] }
        timeZone: { type: string }
        organisationName: { type: [string, 'null'] }
        followUpEnabled: { type: boolean }
        followUpDays: { type: integer }
        lockMinutes: { type: integer }
    PeriodReport:
      type: object
      properties:
        id: { type: string, format: uuid }
        keptAt: { type: string, format: date-time }
        keptBy: { type: string }
        from: { type: string, format: date }
        to: { type: string, format: date }
        filters: { type: [object, 'null'] }
        terms:
          type: object
          properties:
            today: { type: string, format: date }
            completionPercent: { type: integer }
            youthMinAge: { type: integer }
            youthMaxAge: { type: integer }
        placeLevel: { type: string }
        totals: { $ref: '#/components/schemas/Figures' }
        byMonth: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byGender: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byAge: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byPlace: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        bySpecialty: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byKind: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byProject: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        bySubject: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byItem: { type: array, items: { $ref: '#/components/schemas/Figures' } }
        byAnswer:
          type: array
          description: >-
            The figures of each answer, whose `key` is as the filter `answer` takes it. `names` holds the questions. For
            a viewer, a hidden figure of a sensitive question is null.
          items:
            type: object
            properties: { key: { type: string } }
            additionalProperties: { type: [integer, 'null'] }
        importedCourses: { type: integer, description: How many of the courses counted are imported summaries }
        hasRecords: { type: boolean, description: Whether a kept report knows which records it counted }
        progress: { $ref: '#/components/schemas/Progress' }
        headCounts:
          type: object
          properties: { courses: { type: integer }, female: { type: integer }, male: { type: integer } }
        names: { type: [object, 'null'] }
      description: Only a kept report has id, keptAt and keptBy.
    Progress:
      type: object
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        project: { $ref: '#/components/schemas/Project' }
        year: { type: string, description: The project’s year in which the period ends }
        spans: { type: object, description: 'The from and to of period, yearToDate and sinceStart' }
        earlierCourses: { type: integer, description: How many of its courses began before the project did }
        items:
          type: array
          items:
            allOf: [{ $ref: '#/components/schemas/Spans' }]
            properties:
              indicatorId: { type: string, format: uuid }
              name: { type: string }
              figure: { type: string }
              filters: { type: object }
              yearTarget: { type: [integer, 'null'] }
              finalTarget: { type: [integer, 'null'] }
              yearPercent: { type: [number, 'null'] }
              finalPercent: { type: [number, 'null'] }
              women: { $ref: '#/components/schemas/Spans' }
              youth: { $ref: '#/components/schemas/Spans' }
    Spans:
      type: [object, 'null']
      description: Null for the women and youth of a figure that counts courses
      properties:
        period: { type: [integer, 'null'], description: Null where a sensitive figure is hidden from a viewer }
        yearToDate: { type: [integer, 'null'] }
        sinceStart: { type: [integer, 'null'] }
    FigureEntry:
      type: object
      description: A person, an enrollment or a course, as the figure counts them
      properties:
        studentId: { type: string, format: uuid }
        fullName: { type: string }
        gender: { type: string }
        birthYear: { type: integer }
        youth: { type: boolean }
        villageId: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        counted: { type: integer, description: What it adds to the figure }
        documents: { type: array, items: { type: string }, description: The kinds that are on file }
        courses:
          type: array
          items:
            type: object
            properties:
              courseId: { type: string, format: uuid }
              courseTitle: { type: string }
              startDate: { type: string, format: date }
              endDate: { type: string, format: date }
              daysPresent: { type: integer, description: In the whole course }
              scoreBefore: { type: [number, 'null'] }
              scoreAfter: { type: [number, 'null'] }
              sessions: { type: integer }
              imported: { type: boolean }
              certificate: { type: boolean }
              signedSheets: { type: integer }
    Difference:
      type: object
      properties:
        figure: { type: string }
        indicatorId: { type: string, format: uuid }
        span: { type: string }
        group: { type: string, enum: [women, youth], description: Left out for the indicator’s total }
        kept: { type: integer }
        now: { type: integer }
    DifferingRecord:
      type: object
      description: A student who was deleted, or whom the caller doesn’t see, has no id or name.
      properties:
        studentId: { type: [string, 'null'], format: uuid }
        fullName: { type: [string, 'null'] }
        courses: { type: array, items: { type: object } }
        kept: { type: integer }
        now: { type: integer }
        reason:
          { type: string, enum: [erased, merged, courseDeleted, unenrolled, changed, ended, terms, sessions, other] }
        entity: { type: string, description: What was changed }
        field: { type: string }
        at: { type: string, format: date-time }
        by: { type: [string, 'null'] }
    HistoryEntry:
      type: object
      properties:
        id: { type: integer }
        at: { type: string, format: date-time }
        userId: { type: [string, 'null'], format: uuid }
        userName: { type: [string, 'null'] }
        action: { type: string }
        entity: { type: string }
        rowKey: { type: [string, 'null'] }
        studentId: { type: [string, 'null'], format: uuid }
        courseId: { type: [string, 'null'], format: uuid }
        oldValues: { type: [object, 'null'] }
        newValues: { type: [object, 'null'] }
        batchSize: { type: integer }
        studentName: { type: [string, 'null'] }
        courseTitle: { type: [string, 'null'] }
        personName: { type: [string, 'null'] }
        savedAt:
          type: [string, 'null']
          format: date-time
          description: When a queued change was made. It arrived at the time in at.
        mergedFrom:
          type: [string, 'null']
          format: uuid
          description: The student that the change was made to, when they have since been merged into another
        deletedItems: { type: object, description: 'The names of the list items in it that are now deleted, by id' }
    PastImport:
      type: object
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        fileName: { type: string }
        userName: { type: [string, 'null'] }
        importedAt: { type: string, format: date-time }
        undoneAt: { type: [string, 'null'], format: date-time }
        courseId: { type: [string, 'null'], format: uuid }
        created: { type: integer }
        existing: { type: integer }
        failed: { type: integer }
        enrolled: { type: integer }
        updated: { type: integer }
        courseTitle: { type: [string, 'null'] }
        keptCount: { type: integer }
        kept: { type: array, items: { type: object } }
    ImportResult:
      type: object
      properties:
        id: { type: [string, 'null'], format: uuid }
        created: { type: integer }
        enrolled: { type: integer }
        existing: { type: integer }
        failed: { type: integer }
        problems:
          type: array
          items:
            type: object
            properties:
              row: { type: integer }
              column: { type: string }
              code: { type: string }
              message: { type: string }
        notices: { type: array, items: { type: object } }
        skipped: { type: array, items: { type: object } }
        leftOut: { type: array, items: { type: object } }
        updated: { type: integer }
        newItems: { type: integer }
        newStudents: { type: integer }
        newCourses: { type: integer }
        courseId: { type: [string, 'null'], format: uuid }
        courseTitle: { type: [string, 'null'] }
    Backups:
      type: object
      properties:
        running: { type: boolean }
        failure: { type: [object, 'null'] }
        encrypted: { type: boolean }
        due: { type: boolean }
        folder: { type: string }
        kept: { type: integer }
        snapshots:
          type: array
          items:
            type: object
            properties:
              file: { type: string }
              createdAt: { type: string, format: date-time }
              students: { type: integer }
              documents: { type: integer }
              encrypted: { type: boolean }
              lostFiles: { type: integer }
              damagedFiles: { type: integer }
    MailSettings:
      type: object
      properties:
        configured: { type: boolean }
        host: { type: string }
        port: { type: integer }
        security: { type: string }
        username: { type: [string, 'null'] }
        sender: { type: string }
        hasPassword: { type: boolean }
        lastSending:
          type: [object, 'null']
          description: How the last message sent with these settings fared. Only when they are read.
          properties: { at: { type: string, format: date-time }, fault: { type: [string, 'null'] } }
    Figures:
      type: object
      description: A subject has only due, followedUp and applying, which a month lacks. An item has equipped and quantity.
      properties:
        key: { type: string }
        people: { type: integer }
        women: { type: integer }
        youth: { type: integer }
        firstTime: { type: integer }
        participations: { type: integer }
        completions: { type: integer }
        trained: { type: integer }
        personDays: { type: integer }
        coursesHeld: { type: integer }
        tested: { type: integer }
        improved: { type: integer }
        due: { type: integer }
        followedUp: { type: integer }
        applying: { type: integer }
        equipped: { type: integer }
        quantity: { type: integer, description: Only by item }
    SignIn:
      type: object
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverId: { type: string, format: uuid }
        deviceKeys:
          type: object
          description: Secrets under which the app wraps the key of its database. Other programs need not keep them.
          additionalProperties: { type: string }
