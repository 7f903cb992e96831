import { counted } from './imports.js';

const PARTICIPATIONS = ['مشاركة', 'مشاركة واحدة', 'مشاركتين', 'مشاركات', 'مشاركة', 'مشاركة'];

export default {
  errors: {
    course_imported: 'هذه الدورة ملخّص مستورد، فلا يُسجَّل فيها حضور، ولا يُضاف إليها أحد إلا بالاستيراد.',
    course_not_past: 'يجب أن تكون الدورة المستوردة قد انتهت قبل اليوم',
  },
  courses: {
    imported: 'مستوردة',
    importedNote: 'هذه الدورة ملخّص مستورد بلا حضور يومي، وتُحتسب أيامها في تاريخ نهايتها.',
  },
  imports: {
    participations: {
      title: 'استيراد الدورات السابقة',
      heading: 'أدخل دورات السنوات الماضية',
      intro:
        'سطر لكل شخص في كل دورة: بياناته، وعنوان الدورة وتاريخاها وعدد حصصها، وأيام حضوره. أما المكان والنوع والمشروع والدرجات فاختيارية.',
      sheet: 'المشاركات',
      templateName: 'نموذج الدورات السابقة',
      run: counted('استيراد', PARTICIPATIONS),
      done: counted('تمت إضافة', PARTICIPATIONS),
      undone: counted('تم حذف', PARTICIPATIONS),
      existing: 'في السجل',
      skipped: 'هؤلاء مسجَّلون في تلك الدورة من قبل، ولا تتغير أيامهم ولا درجاتهم.',
      open: 'عرض الدورات',
    },
    newStudents: 'متدربون جدد: %{number}',
    newCourses: 'دورات جديدة: %{number}',
    daysPresent: 'أيام الحضور: %{days} من %{sessions}',
    scoreBefore: 'الاختبار القبلي: %{score}',
    scoreAfter: 'الاختبار البعدي: %{score}',
    pastCourses: {
      title: 'الدورات الواردة في الملف',
      note: 'إن لم يُذكر المكان فهو قرية أكثر المشاركين، وإن لم يُذكر النوع فهو «تدريب».',
      sessions: 'الحصص: %{number}',
      known: 'موجودة في السجل',
    },
    unknown: { addProject: 'إن كان جديدًا فأضفه أولًا إلى المشاريع في الإعدادات.' },
    undo: {
      count: { courses: 'الدورات: %{number}', projects: 'المشاريع: %{number}' },
    },
    field: {
      courseTitle: 'عنوان الدورة',
      startDate: 'تاريخ البداية',
      endDate: 'تاريخ النهاية',
      sessions: 'عدد الحصص',
      coursePlace: 'مكان الدورة',
      courseKind: 'نوع الدورة',
      project: 'المشروع',
      daysPresent: 'أيام الحضور',
      scoreBefore: 'الاختبار القبلي',
      scoreAfter: 'الاختبار البعدي',
    },
    cause: {
      day_unreadable: 'تعذّر فهم هذا التاريخ. اكتبه كاملًا، مثل 25/03/2024.',
      days_range: 'أدخل عددًا صحيحًا من 0 إلى عدد حصص الدورة',
      kind_unknown: 'اكتب «تدريب» أو «توعية» أو «تأهيل»، أو اترك الخانة فارغة.',
      project_unknown: 'هذا المشروع غير موجود في السجل',
      project_ambiguous: 'عدة مشاريع تحمل هذا الاسم',
      course_varies: 'في أسطر أخرى من هذه الدورة قيمة مختلفة هنا',
      course_ambiguous: 'عدة دورات لها هذا العنوان وهذان التاريخان. حدّد مكان هذه الدورة.',
      course_not_summary: 'هذه الدورة في السجل ولها كشف حضورها. سجّل الشخص من صفحتها.',
      course_too_large: 'تتسع الدورة لـ500 شخص على الأكثر. اجعل لكل مجموعة عنوانها أو مكانها.',
      sessions_differ: 'استُوردت هذه الدورة بعدد آخر من الحصص: %{sessions}',
      participation_repeated: 'في السطر %{row} الشخص نفسه في الدورة نفسها',
      person_failed: 'هذا هو الشخص الوارد في السطر %{row}. صحّح ذلك السطر.',
    },
    notice: {
      course_from_above: '%{where}: لم تُذكر دورة، فاعتُمدت دورة السطر السابق.',
      course_joined: '%{where}: الإضافة إلى دورة استُوردت من قبل، ويبقى مكانها ونوعها ومشروعها دون تغيير.',
      year_from_past_age: '%{where}: حُسبت سنة الميلاد من العمر عند بداية الدورة.',
      part_of_date: '%{where}: لا تُحفظ الكلمات المكتوبة مع تاريخ الدورة.',
      score_scaled: '%{where}: حُوّلت الدرجات إلى سلّم 100، فالدرجة 12 من 20 تصبح 60.',
      person_varies: '%{where}: لهذا الشخص بيانات أخرى في سطر سابق، وهي المعتمدة.',
      course_kept: '%{where}: لهذه الدورة في السجل نوع أو مشروع أو عدد حصص مختلف، وتبقى كما هي.',
      result_kept: '%{where}: لهذه المشاركة في السجل أيام أو درجات أخرى، وتبقى كما هي.',
    },
    reason: {
      returning: 'أشخاص موجودون في السجل',
      repeat_person: 'أشخاص وردوا في سطر سابق',
      recorded: 'في تلك الدورة من قبل',
    },
  },
  help: {
    topic: {
      pastYears: {
        title: 'إدخال دورات السنوات الماضية',
        steps: [
          'أعدّ قائمة فيها سطر لكل شخص في كل دورة، أو ابدأ من النموذج.',
          'في قسم [tabs.courses] اضغط [imports.participations.title] ثم [imports.choose].',
          'راجع [imports.pastCourses.title]، واحسم أمر الأسطر في [imports.reason.likely] حتى لا يُحسب أحد مرتين.',
          'لتصحيح أيام الحضور، تراجع عن الاستيراد من [imports.past.title] ثم استورد القائمة المصحَّحة.',
        ],
      },
    },
  },
};
