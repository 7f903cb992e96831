export default {
  questions: {
    more: 'المزيد',
    notAsked: 'لم يُسأل',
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
    answer_number: 'أدخل عددًا بمنزلتين عشريتين على الأكثر',
    choice_repeated: 'يوجد خياران بالاسم نفسه',
    choices_needed: 'أضف خيارًا واحدًا على الأقل',
    question_answered: 'هذا السؤال مستخدم، فلا يمكن تغيير ذلك',
    too_many_questions: 'الحد الأقصى لأسئلة الاستمارة هو %{most}. أزل سؤالًا أولًا.',
  },
  history: {
    entity: { questions: 'سؤال' },
  },
};
