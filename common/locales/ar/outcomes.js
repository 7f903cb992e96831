export default {
  visitOutcome: {
    interviewed: 'تمت المقابلة',
    notFound: 'تعذّر اللقاء',
    moved: 'رحيل',
    died: 'وفاة',
    refused: 'رفض',
  },
  field: {
    visitDate: 'تاريخ الزيارة',
    outcome: 'نتيجة الزيارة',
    applying: 'تطبيق المكتسبات',
    note: 'ملاحظة',
    item: 'الصنف',
    quantity: 'الكمية',
    handedOn: 'تاريخ التسليم',
    nthTime: 'رقم التسليم',
    followUpEnabled: 'متابعة من أكملوا الدورات',
    followUpDays: 'عدد الأيام من نهاية الدورة إلى الزيارة',
  },
  errors: {
    missing_items: 'هذا الصنف لم يعد في السجل',
    quantity_range: 'أدخل عددًا صحيحًا من 1 إلى مليون',
    days_range: 'أدخل عدد أيام من 1 إلى 1825',
    date_in_future: 'هذا التاريخ لم يحن بعد',
    visit_before_course: 'لا يمكن أن تسبق الزيارة دورتها',
    subject_not_taught: 'اختر من مواد هذه الدورة',
    has_outcomes: 'توجد زيارات أو معدات مسجلة لهذه الدورة. احذفها أولًا من صفحة كل شخص معني.',
  },
  history: {
    entity: {
      items: 'صنف معدات',
      followUps: 'زيارة متابعة',
      handovers: 'تسليم معدات',
    },
  },
  sync: {
    kind: {
      createFollowUp: 'زيارة متابعة',
      updateFollowUp: 'تعديل زيارة',
      deleteFollowUp: 'حذف زيارة',
      createHandover: 'تسليم معدات',
      updateHandover: 'تعديل تسليم',
      deleteHandover: 'حذف تسليم',
    },
  },
};
