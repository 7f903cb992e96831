export default {
  visitOutcome: {
    interviewed: 'Interviewed',
    notFound: 'Not found',
    moved: 'Moved',
    died: 'Died',
    refused: 'Refused',
  },
  field: {
    visitDate: 'Date of the visit',
    outcome: 'Outcome',
    applying: 'Uses what they learnt',
    note: 'Note',
    item: 'Item',
    quantity: 'Quantity',
    handedOn: 'Date of the handover',
    nthTime: 'Handover number',
    followUpEnabled: 'Follow up those who complete a course',
    followUpDays: 'Days from a course’s end to the visit',
  },
  errors: {
    missing_items: 'This item is no longer in the register',
    quantity_range: 'Enter a whole number from 1 to 1,000,000',
    days_range: 'Enter a number of days from 1 to 1,825',
    date_in_future: 'This date has not come yet',
    visit_before_course: 'A visit cannot come before its course',
    subject_not_taught: 'Choose among the subjects of this course',
    has_outcomes:
      'Visits or kits are recorded under this course. Delete them first, from the page of each student concerned.',
  },
  history: {
    entity: {
      items: 'Kit item',
      followUps: 'Follow-up visit',
      handovers: 'Kit handover',
    },
  },
  sync: {
    kind: {
      createFollowUp: 'Follow-up visit',
      updateFollowUp: 'Visit edited',
      deleteFollowUp: 'Visit deleted',
      createHandover: 'Kit handover',
      updateHandover: 'Handover edited',
      deleteHandover: 'Handover deleted',
    },
  },
};
