export default {
  projects: {
    usual: {
      people: 'الأشخاص المستفيدون',
      trained: 'الأشخاص الذين أتمّوا التدريب',
      personDays: 'أيام التدريب (يوم/شخص)',
      coursesHeld: 'الدورات المنفّذة',
      improved: 'المتدربون الذين تحسّنت درجاتهم',
    },
  },
  field: {
    project: 'المشروع',
    funder: 'الجهة المموّلة',
    yearStartMonth: 'تبدأ سنته في',
    figure: 'ما يحسبه المؤشر',
    filters: 'التصفية',
    yearTargets: 'المستهدفات السنوية',
    finalTarget: 'المستهدف النهائي',
    importedSessions: 'الحصص المستوردة',
    importedDays: 'أيام الحضور المستوردة',
  },
  errors: {
    missing_projects: 'لم يعد هذا المشروع موجودًا في السجل',
    missing_courses: 'إحدى هذه الدورات لم تعد موجودة في السجل',
    target_range: 'أدخل عددًا صحيحًا، أو اتركه فارغًا',
    too_many_indicators: 'الحد الأقصى لمؤشرات المشروع هو %{most}',
  },
  history: {
    entity: {
      projects: 'مشروع',
      indicators: 'مؤشر',
    },
  },
};
