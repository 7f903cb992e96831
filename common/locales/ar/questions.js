export default {
  questions: {
    more: 'المزيد',
    notAsked: 'لم يُسأل',
    about: { student: 'المتدربون', followUp: 'الزيارات' },
    type: { choice: 'اختيار من قائمة', yesNo: 'نعم أو لا', number: 'عدد', text: 'نص' },
    withAnswer: '%{question}: %{answer}',
    hiddenFromViewers: 'حساس: محجوب عن المشرفين',
  },
  field: {
    answers: 'الإجابات',
    about: 'موضوع السؤال',
    type: 'نوع الإجابة',
    choices: 'الخيارات',
    sensitive: 'حساس',
    retired: 'موقوف',
    position: 'الترتيب',
  },
  errors: {
    missing_questions: 'لم يعد هذا السؤال في السجل',
    sensitive_filter: 'لا يمكن للمشرف تصفية الأشخاص حسب إجابة حساسة',
    answer_number: 'أدخل عددًا بمنزلتين عشريتين على الأكثر',
    choice_repeated: 'يوجد خياران بالاسم نفسه',
    choices_needed: 'أضف خيارًا واحدًا على الأقل',
    question_answered: 'هذا السؤال مستخدم، فلا يمكن تغيير ذلك',
    too_many_questions: 'الحد الأقصى لأسئلة الاستمارة هو %{most}. أزل سؤالًا أولًا.',
  },
  imports: {
    cause: {
      choice_unknown: 'هذا ليس من خيارات السؤال',
      yes_or_no: 'اكتب نعم أو لا، أو اترك الخانة فارغة',
    },
  },
  history: {
    entity: { questions: 'سؤال' },
  },
};
