export default {
  today: {
    due: 'لم يُسجَّل الحضور بعد',
    start: 'بدء حصة',
    step: '%{step} من %{steps}',
    label: {
      village: 'القرية',
      specialty: 'التخصص',
      kind: 'النوع',
      teacher: 'المدرب',
      assistant: 'المدرب المساعد',
      project: 'المشروع',
    },
    addPerson: 'إضافة شخص جديد',
    filledIn: 'ستُنشأ دورة ليوم واحد بتاريخ %{date}، عدد مقاعدها %{capacity}. يمكنك تعديلها لاحقًا.',
    confirm: 'البدء وتسجيل الحضور',
  },
  runAgain: {
    title: 'إعادة تنظيم هذه الدورة',
    hint: 'تأخذ الدورة الجديدة بيانات هذه الدورة ومدربيها النشطين، وتبدأ بلا متدربين.',
  },
  grid: {
    title: 'جدول الحضور',
    keys: 'اكتب 1 لحالة «%{present}» أو 2 لحالة «%{absent}» أو 3 لحالة «%{excused}». تنقّل بالأسهم، ويلغي مفتاح الحذف ما لم يُحفظ. اترك اليوم فارغًا إن لم تُعقد فيه حصة.',
    earlier: 'الأيام السابقة',
    later: 'الأيام التالية',
    previousNames: 'الأسماء السابقة',
    nextNames: 'الأسماء التالية',
  },
  courses: { enroll: { raise: 'زيادة المقاعد إلى %{capacity}' } },
  places: { findVillage: 'ابحث عن قرية' },
  students: { enroll: 'تسجيل في دورة' },
  help: {
    topic: {
      unplanned: {
        title: 'عقد حصة غير مبرمجة',
        steps: [
          'في [tabs.dashboard] اضغط [today.start]. لا يحتاج ذلك إلى اتصال.',
          'اختر القرية والتخصص والنوع والمدرب، ثم اضغط [today.confirm].',
          'اضغط [attendance.walkIn.action] ثم [attendance.walkIn.register]. زر [students.saveAndAdd] يثبت حضور الشخص ويفتح الاستمارة لمن يليه.',
          'إذا نفدت المقاعد عرض عليك التنبيه [errors.course_full] عشرة مقاعد أخرى.',
          'عند العودة إلى الكشف اضغط [actions.save].',
        ],
      },
      runAgain: {
        title: 'تكرار دورة في قرية أخرى',
        steps: [
          'افتح الدورة السابقة، ولو كانت في الأرشيف، واضغط [runAgain.title].',
          'اختر القرية وتاريخ البداية. يُحسب تاريخ النهاية تلقائيًا ويمكنك تغييره.',
        ],
      },
      grid: {
        title: 'إدخال كشف ورقي',
        steps: [
          'على الحاسوب، افتح الدورة واضغط [grid.title].',
          'اكتب 1 لحالة [mark.present] أو 2 لحالة [mark.absent] أو 3 لحالة [mark.excused]. ينزل المؤشر في عمود اليوم ثم ينتقل إلى اليوم التالي.',
          'أو اكتب الاستثناءات وحدها ثم اضغط [attendance.restPresent].',
          'اضغط [actions.save]. اليوم الذي تتركه فارغًا لا يُحسب حصة.',
        ],
      },
    },
  },
  helpSearch: { also: { unplanned: 'سريعة طارئة جولة وافد', runAgain: 'نسخ إعادة', grid: 'لوحة المفاتيح جدول أيام' } },
};
