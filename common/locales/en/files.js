export default {
  files: {
    keep: 'Keep to send later',
    canKeep: 'You can still take a photo or choose a file, and keep it to send later.',
    kept: 'Kept on this device. It is sent by itself once there is a signal.',
    held: 'The file is kept under Needs review',
    waiting: 'Waiting to be sent',
    waitsHere: 'This file is only on this device until it is sent.',
    enlarge: 'Enlarge',
    fit: 'Show the whole picture',
    stillSending: 'Records are in sync. Files are still being sent.',
    remove: {
      label: 'Remove the file',
      title: 'Remove this file?',
      message: 'It will never be sent. You can’t undo this.',
      done: 'File removed',
    },
    discard: {
      title: 'Discard this file?',
      message: 'It has been neither sent nor kept.',
    },
    view: {
      mine: 'View my file',
      theirs: 'View the server’s file',
    },
    room: {
      short: 'Space is running short',
      left: 'Photos that this device can still keep: about %{number}',
      none: 'No more photos can be kept here. Delete some videos or apps first.',
    },
  },
  series: {
    title: 'Photograph undertakings',
    next: 'Next undertaking',
    tally: 'With an undertaking: %{done} of %{total}',
    skip: 'Skip',
    last: 'Saved. Press to check the photo.',
    retake: 'Take it again',
    others: 'Also missing',
    ended: 'That was the last name',
    complete: 'Everyone has an undertaking',
  },
  attachments: {
    title: 'Attachments',
    add: 'Add an attachment',
    empty: 'No attachments yet',
    emptyMessage: 'Add each session’s signed sheet, photos, and any other papers of this course.',
    ofSession: 'Session of %{date}',
    addedOn: 'Added on %{date}',
    saved: 'Attachment saved',
    delete: {
      label: 'Delete the attachment',
      title: 'Delete this attachment?',
      done: 'Attachment deleted',
    },
  },
  courses: {
    remove: {
      attachments: {
        one: '1 attachment',
        other: '%{count} attachments',
      },
    },
  },
  sync: {
    kind: {
      deleteDocument: 'Document deleted',
      deleteAttachment: 'Attachment deleted',
    },
  },
  review: {
    why: {
      file_cut: {
        message: 'Discard it here, and attach a whole copy.',
      },
      wrong_document_type: {
        message: 'Discard it here, and attach a photo or a PDF instead.',
      },
    },
  },
  help: {
    topic: {
      photograph: {
        title: 'Photograph signed undertakings',
        steps: [
          'On the course, press [series.title]. It names the first student who lacks one.',
          'Press [documents.source.camera], and fill the frame with the page, in good light. The next name follows by itself.',
          'If the papers are in another order, press any name in the list. [series.skip] passes over someone.',
          'For a single document with no signal, press [files.keep]. Open a waiting file to check it or remove it.',
          'Photos leave by themselves while Sanara is open and has a signal. One that the server refuses waits under [review.title].',
        ],
      },
      attachments: {
        title: 'Keep a signed sheet or photos with a course',
        steps: [
          'On the course, press [attachments.title], then [attachments.add].',
          'Choose what it is. For a [attachmentKind.signedSheet], check the [field.sessionDate].',
          'Take a photo or choose a file, once for each page. With no signal, press [files.keep].',
          'Add them before archiving: an archived course’s attachments can only be read.',
        ],
      },
    },
  },
};
