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
    followUpEnabled: 'متابعة من أتمّوا الدورات',
    followUpDays: 'عدد الأيام من نهاية الدورة إلى الزيارة',
  },
  errors: {
    missing_items: 'هذا الصنف لم يعد في السجل',
    quantity_range: 'أدخل عددًا صحيحًا من 1 إلى مليون',
    days_range: 'أدخل عدد أيام من 1 إلى 1825',
    date_in_future: 'هذا التاريخ لم يحن بعد',
    visit_before_course: 'لا يمكن أن تسبق الزيارة دورتها',
    subject_not_taught: 'اختر من مواد هذه الدورة',
    no_handovers: 'لم يُسلَّم شيء في هذه الدورة',
    has_outcomes: 'توجد زيارات أو معدات مسجلة لهذه الدورة. احذفها أولًا من صفحة كل متدرب معني.',
  },
  history: {
    entity: {
      items: 'صنف معدات',
      followUps: 'زيارة متابعة',
      handovers: 'تسليم معدات',
      handoverList: 'قائمة تسليم المعدات',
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
  followUps: {
    title: 'زيارات المتابعة',
    hint: 'من حان موعد زيارتهم في كل قرية',
    switchHint: 'تُستحق زيارة بعد إتمام كل دورة تدريب أو تأهيل. إيقاف المتابعة لا يحذف الزيارات السابقة.',
    rule: 'عدد الأيام بين إتمام الدورة وزيارتها: %{days}',
    off: 'يمكن للمسؤول تفعيل المتابعة من الإعدادات.',
    nobody: 'لا أحد ينتظر زيارة هنا',
    people: {
      zero: 'لا أحد',
      one: 'شخص واحد',
      two: 'شخصان',
      few: '%{count} أشخاص',
      many: '%{count} شخصًا',
      other: '%{count} شخص',
    },
    toVisit: 'بانتظار الزيارة',
    since: 'مستحقة منذ',
    dueSince: 'مستحقة منذ %{date}',
    call: 'اتصل بالرقم %{phone}',
    tried: 'تعذّر اللقاء في %{date}',
    gone: 'لم تعد الزيارة مستحقة',
    uses: {
      female: 'هل تطبّق ما تعلّمته؟',
      male: 'هل يطبّق ما تعلّمه؟',
    },
    notApplying: 'لا تطبيق للمكتسبات',
    whichSubjects: 'في أي المواد؟',
    save: 'حفظ الزيارات (%{number})',
    incomplete: 'راجع زيارة %{name} ثم احفظ من جديد',
    add: 'إضافة زيارة',
    deleteQuestion: 'هل تريد حذف هذه الزيارة؟',
  },
  kits: {
    title: 'المعدات',
    handOver: 'تسليم صنف',
    none: 'لم يُسلَّم شيء بعد',
    noneHint: 'سجّل من يستلم كل صنف، ثم اطبع القائمة ليوقّعوا عليها.',
    each: 'الكمية لكل شخص',
    quantity: 'الكمية: %{number}',
    toWhom: 'المستلمون',
    group: {
      completed: 'من أتمّوا الدورة',
      everyone: 'الجميع',
      nobody: 'لا أحد',
    },
    completed: {
      female: 'أتمّت الدورة',
      male: 'أتمّ الدورة',
    },
    hadOn: 'سبق الاستلام في %{date}',
    handTo: 'تسليم (%{number})',
    again: {
      title: 'هل تريد تسليم هذا الصنف مرة أخرى؟',
      message: '%{item}: سبق تسليم هذا الصنف إلى %{number} من المحدَّدين.',
      confirm: 'تسليم مرة أخرى',
    },
    print: 'قائمة للتوقيع (PDF)',
    attach: 'إرفاق القائمة الموقّعة',
    deleteQuestion: 'هل تريد حذف هذا التسليم؟',
    doubles: {
      title: 'أصناف سُلّمت مرتين',
      none: 'لم يستلم أحد صنفًا مرتين عن طريق الخطأ',
      hint: 'سُجّل كل تسليم دون علم بالآخر. إن كان التسليم واحدًا فاحذف الزائد.',
      keep: 'تمّ كل تسليم فعلًا: الاحتفاظ بالجميع',
    },
  },
  students: {
    story: 'المسار',
    remove: {
      followUps: 'زيارات المتابعة: %{count}',
      handovers: 'تسليمات المعدات: %{count}',
    },
  },
  reference: {
    title: {
      items: 'أصناف المعدات',
    },
    add: {
      items: 'إضافة صنف',
    },
    empty: {
      items: 'لا توجد أصناف بعد',
    },
    purpose: {
      items: 'سجّل ما توزّعه الدورات، مثل شبكة أو فرن تدخين أو إصبعيات.',
    },
  },
  paper: {
    handoverList: 'قائمة تسليم المعدات',
    giverSignature: 'المسلِّم (الاسم والتوقيع)',
    date: 'التاريخ',
    inAll: 'المجموع',
  },
  attachmentKind: {
    handoverList: 'قائمة تسليم موقّعة',
  },
  help: {
    topic: {
      followUp: {
        title: 'زيارة الأشخاص بعد دورتهم',
        steps: [
          'في [tabs.dashboard] افتح [followUps.title] ثم اختر قرية. يعمل ذلك دون اتصال.',
          'اضغط لكل شخص [visitOutcome.interviewed] وأجب عن السؤال، أو اختر سبب تعذّر المقابلة. ثم احفظ.',
          'يبقى في القائمة من تُرك فارغًا أو اختير له [visitOutcome.notFound].',
          'لتصحيح زيارة أو إدخال أخرى افتح صفحة الشخص.',
        ],
      },
      kits: {
        title: 'توزيع المعدات',
        steps: [
          'افتح الدورة ثم [kits.title] ثم [kits.handOver]. يُدخل المسؤول الأصناف أولًا.',
          'اختر الصنف. من أتمّوا الدورة محدَّدون مسبقًا، ويمكنك تغيير ذلك.',
          'اطبع [kits.print] واجمع التوقيعات، ثم اضغط [kits.attach].',
        ],
      },
      outcomes: {
        title: 'إعداد المتابعة والمعدات',
        steps: [
          'في [tabs.settings] افتح [followUps.title] وفعّلها، وحدّد بعد كم يومًا تُستحق الزيارة.',
          'في [reference.title.items] أدخل ما يُوزَّع، فيظهر قسم [kits.title] في كل دورة.',
        ],
      },
    },
  },
  helpSearch: {
    also: {
      followUp: 'متابعة مقابلة استبيان',
      kits: 'تجهيزات توزيع شبكة',
    },
  },
};
