export default {
  coverage: {
    title: 'التغطية',
    by: { place: 'حسب المكان', cooperative: 'حسب التعاونية' },
    intro: { place: 'يُحسب كل شخص حيث يسكن، أينما تدرّب.', cooperative: 'يُحسب كل شخص في تعاونيته، أينما سكن.' },
    summary: 'دون أي حصة حتى الآن: %{number} من %{total}.',
    column: {
      registered: 'المسجَّلون',
      women: 'النساء المسجَّلات',
      trained: 'أتمّوا التدريب',
      womenTrained: 'نساء أتممن التدريب',
      lastSession: 'آخر حصة',
    },
    registeredLine: 'المسجَّلون: %{number}، النساء منهم: %{women}',
    trainedLine: 'أتمّوا التدريب: %{number}، النساء منهم: %{women}',
    lastLine: 'آخر حصة: %{date}',
    unreached: 'لا حصة بعد',
    empty: 'لا شيء مُدرج هنا',
    emptyMessage: 'اختر مكانًا آخر. يضيف المسؤول الأماكن والتعاونيات من الإعدادات.',
  },
  history: { entity: { coverage: 'جدول التغطية' } },
  help: {
    topic: {
      coverage: {
        title: 'معرفة الأماكن التي لم يصلها التدريب',
        steps: [
          'من [tabs.dashboard] افتح [dashboard.report] ثم [coverage.title].',
          'تظهر كل الأماكن. وما لم يحضر أحد من سكانه تظهر عليه عبارة [coverage.unreached].',
          'اضغط مكانًا لعرض أجزائه حتى تصل إلى متدربي القرية. ولعرض التعاونيات اضغط [coverage.by.cooperative].',
          'لتنزيل الجدول المعروض اضغط [actions.exportSpreadsheet].',
        ],
      },
    },
  },
};
