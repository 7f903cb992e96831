// A [key] stands for that label of the app.
export default {
  help: {
    search: 'What do you want to do?',
    forRole: 'For your role: %{role}',
    open: 'Open: %{screen}',
    noMatchesHint: 'Try one word, such as “password” or “report”.',
    group: { edit: 'Keeping the register', read: 'Finding and reporting', administer: 'Running Sanara' },
    topic: {
      register: {
        title: 'Register a student',
        steps: [
          'In [tabs.students], press [students.add] (the + button on a phone).',
          'A name, a gender, an age or birth year, a village and a specialty are enough.',
          'With people waiting, press [students.saveAndAdd]: the village and specialty stay filled in.',
          'If you see [duplicates.warning], look at that record before you save.',
          'If someone has two records, open one and press [duplicates.flag].',
        ],
      },
      correctStudent: {
        title: 'Correct or delete a student',
        steps: [
          'Open the student and press [actions.edit] (the pencil on a phone).',
          '[actions.delete] (the bin) also erases their enrollments, marks and documents. It first lists them, and cannot be undone.',
          '[students.history] shows who changed the record, and its earlier values.',
        ],
      },
      propose: {
        title: 'Use a village or cooperative that isn’t listed',
        steps: [
          'In the form, open [field.village] or [field.cooperative], then press [proposals.add.regions] or [proposals.add.cooperatives].',
          'Type its name. If it appears under another spelling, choose that one.',
          'Otherwise say where it is and press [actions.save]. You can use it at once, even offline.',
        ],
      },
      import: {
        title: 'Import a list from Excel',
        steps: [
          'In [tabs.students], press [actions.import], then [imports.choose].',
          'Check the preview. Nothing is saved until you confirm.',
          'Under [imports.toFix], open a row to correct it. Under [imports.leftOut], open one to bring it back.',
          'A wrong import can be undone under [imports.past.title].',
        ],
      },
      updateMany: {
        title: 'Update many students at once',
        steps: [
          'Download the list from [tabs.students] and edit it in Excel. Leave the column [imports.field.recordId] as it is.',
          'Import that file. [imports.students.existing] shows each old value beside the new one.',
          'Choose [imports.choice.fill] or [imports.choice.update], then press [imports.updateOnly].',
        ],
      },
      teachers: {
        title: 'Add a teacher, or mark one inactive',
        steps: [
          'In [tabs.teachers], press [teachers.add]. Give their role, specialties and qualifications.',
          'Their page lists each course under [teachers.history], with its evaluation.',
          'When one leaves, press [teachers.deactivate.male] there. Only a teacher with no course can be deleted.',
        ],
      },
      course: {
        title: 'Create a course and enroll students',
        steps: [
          'First add whoever teaches it, in [tabs.teachers].',
          'In [tabs.courses], press [courses.add].',
          'Open the course, press [courses.enroll.action] and tick the names.',
          'For one person, you can also open their page and press [students.enroll].',
        ],
      },
      elsewhere: {
        title: 'Enroll someone from another place',
        steps: [
          'If you are limited to certain places, your lists leave out people from elsewhere.',
          'In the course, press [courses.enroll.action], then [access.lookup.title]. This needs a connection.',
          'Type their whole national ID or phone, press [actions.search], then [access.lookup.enroll].',
        ],
      },
      attendance: {
        title: 'Take attendance',
        steps: [
          'Press the course under [attendance.today] on the [tabs.dashboard], or open it and press [attendance.take]. Press the date to fill in an earlier day.',
          'Everyone starts as [mark.absent]. [attendance.allPresent] marks the whole sheet at once.',
          '[attendance.walkIn.action] adds someone who is not on the list.',
          'Press [actions.save]. Marks of [mark.excused] are left out of the attendance rate.',
        ],
      },
      correctRoll: {
        title: 'Correct a roll, or un-enroll someone',
        steps: [
          'In the course, open [courses.sessions] and press the day. Change its marks, then press [actions.save].',
          'If no session was held that day, press the bin beside it.',
          'To un-enroll someone, press the button beside their name under [tabs.students]. Their marks in this course go too.',
        ],
      },
      offline: {
        title: 'Work with no signal',
        steps: [
          'Before you leave, open [tabs.settings], then [settings.sync], and wait for [sync.field.ready].',
          'Offline you can add students, teachers and courses, enroll, take attendance, enter scores and head counts, and evaluate.',
          'Work marked [sync.unsent] is kept on the device, and goes by itself when you open Sanara with a connection.',
          'On a weak signal, leave Sanara open. [sync.title] shows what is left and about how long, and a cut loses nothing.',
          'Visits, kits and photos can wait on the device too.',
          'Reports, downloads, archiving, certificates, imports and administration need a connection.',
          'The sessions of a course that is archived, or ended over six months ago, may need a connection too.',
        ],
      },
      review: {
        title: 'Settle a change that was not accepted',
        steps: [
          '[errors.updated_elsewhere] means that someone changed the same record before you.',
          'Your change waits under [review.title], with the reason.',
          'Compare the two, then press [review.applyMine] or [review.keepTheirs].',
          'On an attendance sheet, press the mark to keep in each row, then [review.chooseRows].',
          'If someone else registered the same person, press [review.sameRecord]: the enrollment and marks follow.',
        ],
      },
      paper: {
        title: 'Print a sign-in sheet or undertakings',
        steps: [
          'While you have a connection, open the course and press [paper.title].',
          'Choose the language, then press [paper.signInSheet] or [paper.undertakings].',
          'Once they are signed, photograph them with [attachments.title] and [series.title].',
        ],
      },
      documents: {
        title: 'Attach an undertaking or a certificate',
        steps: [
          'On a course, [paper.title] prints undertakings that are ready to sign.',
          'Open the student. Under [field.documents], press [documents.attach], then take a photo or choose a file of up to 10 MB.',
          'On the course, [downloads.documents] gives one ZIP file, with a list of what is missing.',
          'In the Android app, each download ends with a choice: [fileUse.open], [fileUse.save] or [fileUse.share].',
        ],
      },
      closing: {
        title: 'Close a course: evaluations, certificates, archive',
        steps: [
          'Open the course and press [courses.evaluation.action] to give each teacher a score from 1 to 5.',
          'After the end date, open [results.title] and press [certificates.issue].',
          'With few rolls and no [field.plannedSessions], you are first asked how many sessions were held.',
          'Press [courses.archive.action] last. No certificate can be issued after that, and only an administrator can reopen the course.',
        ],
      },
      find: {
        title: 'Find students and export a list',
        steps: [
          'In [tabs.students], type part of a name, a national ID or a phone number.',
          'The filters narrow the list by place, specialty, course or gender. So does pressing a bar on the [tabs.dashboard].',
          '[actions.exportSpreadsheet] gives exactly the listed students, as an Excel file.',
        ],
      },
      dashboard: {
        title: 'Read the dashboard',
        steps: [
          'Choose a place, from a state down to a village, or a cooperative, a specialty or a gender.',
          '[actions.clearFilters] shows the whole programme again.',
          '[field.attendanceRate] is presences out of presences and absences. Excused absences are left out.',
        ],
      },
      report: {
        title: 'Prepare a report',
        steps: [
          'On the [tabs.dashboard], open [dashboard.report] and choose a quarter, a year or two dates.',
          'Press [reports.pdf] or [reports.spreadsheet]. When a clerk presses [reports.keep], the figures as sent stay under [reports.kept].',
          'For one course, open it and press [downloads.report].',
        ],
      },
      progress: {
        title: 'Print a funder’s table',
        steps: [
          'Open [dashboard.report], and press the project’s name at the top.',
          'Choose the quarter. Each indicator shows the period, the year to date and [projects.span.sinceStart], against its targets.',
          'Press [reports.pdf] or [reports.spreadsheet]. Never add quarters up: someone who came in two of them counts once in the year.',
        ],
      },
      proof: {
        title: 'Prove a figure to an auditor',
        steps: [
          'Press the figure. Its people are listed with their courses, their days of presence and the papers on file.',
          'Press [proof.downloadEvidence] for that list with each course’s report and signed sheets.',
          'A report under [reports.kept] shows [proof.differences]. Press a total to see which records differ, and why.',
        ],
      },
      verify: {
        title: 'Check or reprint a certificate',
        steps: [
          'Scan its QR code with any phone. The page says whether it is valid, and needs no account.',
          'For a lost one, open the course, then [results.title]. Press the person’s name, then [certificates.print].',
        ],
      },
      account: {
        title: 'Change your language or password',
        steps: [
          'In [tabs.settings], open [field.language] or [password.change].',
          'If you cannot sign in, press [recovery.title] or ask an administrator for a temporary password.',
          'On someone else’s computer, tick [signIn.shared] as you sign in.',
        ],
      },
      lock: {
        title: 'Unlock the app, or choose a PIN',
        steps: [
          'Sanara locks when you are away. Enter your password and press [lock.unlock]: this needs no connection, and you return to the same screen.',
          'To unlock faster, open [lock.settings.title] and press [lock.settings.choosePin]. Five wrong tries remove it.',
          'If you have forgotten both, ask an administrator for a temporary password, and enter it with a connection. Your unsent work is kept.',
        ],
      },
      lists: {
        title: 'Set up places and specialties',
        steps: [
          'In [tabs.settings], open [settings.regions]. Add a state, then open it to add its departments, municipalities and villages.',
          '[settings.importPlaces] adds them all from a spreadsheet.',
          '[field.specialties], [field.subjects] and [settings.cooperatives] are beside it. An item in use can be renamed but not deleted.',
        ],
      },
      proposals: {
        title: 'Confirm or merge villages and cooperatives',
        steps: [
          'When some have been proposed, [tabs.settings] shows [proposals.open].',
          'Press [proposals.confirm] for a new one, after [actions.rename] if it is misspelt.',
          'If it is already listed, press [proposals.merge] and choose the one to keep. Its records move there, and so does work still on a phone.',
          'Any village or cooperative can be merged from its line in [settings.regions] or [settings.cooperatives].',
        ],
      },
      projects: {
        title: 'Set up a project and its targets',
        steps: [
          'In [tabs.settings], open [projects.title] and press [projects.add].',
          'Press [projects.courses.title] and tick the past ones. A new course names its project in its own form.',
          'Press [projects.addUsual], or [projects.addIndicator] to choose a figure and filters.',
          'Press an indicator’s pencil to give it a target for each year, and a final one.',
        ],
      },
      users: {
        title: 'Add a user or reset a password',
        steps: [
          'In [users.title], press [users.add], choose a role and hand over the temporary password.',
          'For a forgotten password, open the user and press [users.setTemporary].',
          'When someone leaves, press [users.deactivate]. What they entered stays.',
        ],
      },
      access: {
        title: 'Limit what a user sees',
        steps: [
          'In [users.title], open the user. Under [field.regionIds], press [access.somePlaces] and add each place.',
          'For a ministry or a donor, choose the role [role.viewer] and tick [field.figuresOnly].',
          'At its next sync, their device drops what they may no longer see.',
        ],
      },
      lostPhone: {
        title: 'Sign out a lost phone',
        steps: [
          'In [devices.title], press the red button beside that phone, then [devices.revoke].',
          'It loses access at once, and clears its copy of the register, or makes it unreadable, when it next connects.',
          'To make every device lock sooner, open [lock.settings.title] and change [lock.settings.after].',
        ],
      },
      questions: {
        title: 'Ask the programme’s own questions',
        steps: [
          'In [questions.title], press + beside a usual question, or press [questions.add].',
          'Tick [field.sensitive] for what viewers must not know about a person. They then get only totals.',
          'Removing a question or a choice keeps the answers already given.',
        ],
      },
      answers: {
        title: 'Record and use answers',
        steps: [
          'On a student’s form or a visit, press [questions.more]. Leave [questions.notAsked] on what you did not ask.',
          'To list those who gave an answer, press [field.answers] above the students. The report has the same filter, and a chart for each question.',
          'To bring in a survey, import its file with each question’s name as a column heading.',
        ],
      },
      duplicates: {
        title: 'Merge two records of one person',
        steps: [
          'In [tabs.settings], open [settings.duplicates], then a pair.',
          'Choose what to keep wherever they differ, then press [duplicates.merge]. This cannot be undone.',
          'For namesakes, press [duplicates.dismiss]. To undo that, open the pair under [duplicates.setAside].',
          'For a pair that is not listed, open either student and press [duplicates.mergeWith].',
        ],
      },
      scores: {
        title: 'Enter test scores or a head count',
        steps: [
          'Open the course, then [results.title] and [scores.title].',
          'Type each score from 0 to 100 under [scores.scoreBefore] and [scores.scoreAfter], then press [actions.save].',
          'For the crowd at an awareness session, press [headCount.title] on the course.',
        ],
      },
      revoke: {
        title: 'Revoke a certificate, or reopen an archived course',
        steps: [
          'Open the course, then [results.title], and press the person’s name.',
          'For a misspelt name, correct the student first, then press [certificates.replace]. [certificates.revoke] withdraws a certificate for good.',
          'To change an archived course, open it under [courses.shelf.archived] and press [courses.archive.undo].',
        ],
      },
      history: {
        title: 'See who changed what',
        steps: [
          'In [tabs.settings], open [settings.history].',
          'Narrow the list by user or by dates. Each change shows its values before and after.',
        ],
      },
      wording: {
        title: 'Change the logo, the signatory or the completion rule',
        steps: [
          'In [tabs.settings], open [settings.certificates].',
          'Fill in [certificateSettings.publicUrl] before you print: the QR codes keep it.',
          'The same screen has [certificateSettings.counting] and [certificateSettings.undertaking].',
        ],
      },
      organisation: {
        title: 'Set the organisation’s name, time zone and e-mail',
        steps: [
          'In [tabs.settings], open [organisation.title] for the name and the time zone.',
          'So that users can get a recovery code by mail, fill in [mailSettings.title] and press [mailSettings.test].',
        ],
      },
      backups: {
        title: 'Back up the register',
        steps: [
          'In [settings.backups], press [recoveryKey.off.action] once. Print the key and lock it away: on another server, only it opens a backup.',
          'The same screen shows whether last night’s copy was made.',
          'Press [backups.download] regularly, and keep the file in another building, apart from the key.',
          'To restore one, give the file and the key to whoever runs the server. The key’s printed page has the steps.',
        ],
      },
    },
  },
};
