import * as ledgers from './ledgers.mjs';

// A scene is `[name, openPhone options, ...steps]`; a step is `phone => Promise`.

const press = (name, role) => phone => phone.press(name, role);
const openTab = name => phone => phone.openTab(name);
const fill = textsByLabel => phone => phone.fill(textsByLabel);
const waitForText = text => phone => phone.waitForText(text);
const changeSettings = settings => phone => phone.changeSettings(settings);
const chooseFile = content => phone =>
  phone.chooseBackupFile(JSON.stringify(content));

const withFreeTier = backup => ({ backup });
const withPro = backup => ({ backup, isPro: true });
const withHeight = (options, height = 2050) => ({ ...options, height });
const demo = withPro(ledgers.demo);
const oneVehicle = withFreeTier(ledgers.oneVehicle);

const openAddCharge = press('Add charge');
const openEditCharge = press(/^Charge of Jan 3/);
const openCycles = press(/Real range/);
const openFromSettings = name => [openTab('Settings'), press(name)];
const openFromAnalysis = name => [openTab('Analysis'), press(name)];
const openUpgrade = openFromSettings(/^Upgrade to/);
const openRestore = openFromSettings('Restore from a backup');
const failWrites = changeSettings({ storageFault: 'writes' });

// The charts call this method while rendering.
const injectRenderError = phone =>
  phone.page.evaluate(() => delete Array.prototype.toReversed);

const buyWithOutcome = billingOutcome => [
  `upgrade-${billingOutcome}`,
  oneVehicle,
  ...openUpgrade,
  changeSettings({ billingOutcome }),
  press('Buy'),
];

const ANALYSIS_LEDGERS = [
  'twoRecords',
  'currentMonthOnly',
  'monthGaps',
  'freeCharges',
  'longValues',
];

export const SCENES = [
  ['launch', { settings: { storageFault: 'stalls' } }],
  ['render-error', demo, injectRenderError, openTab('Analysis')],
  ['welcome', {}],
  [
    'welcome-errors',
    {},
    fill({ 'Usable battery (optional)': '5' }),
    press('Save vehicle'),
  ],
  ['recovery', { settings: { storageFault: 'reads' } }, press('Retry')],

  ['home', demo],
  ['home-full', withHeight(demo, 1150)],
  ['home-empty', withFreeTier(ledgers.noRecords)],
  ['home-stage-1', withFreeTier(ledgers.oneRecord)],
  [
    'home-stage-2-banner',
    withFreeTier(ledgers.oneRecord),
    phone =>
      phone.addCharge({
        Odometer: '33830.1',
        Energy: '30',
        Amount: '40',
        'Battery % before': '30',
        'Battery % after': '90',
      }),
  ],
  ['home-long-values', withHeight(withFreeTier(ledgers.longValues), 1200)],
  ['home-explanation', demo, press('How the figures work')],
  ['home-switcher', demo, press(/^Switch vehicle/)],
  ['home-undo', demo, openEditCharge, press('Delete'), press('Delete charge')],

  ['cycles', demo, openCycles],
  ['cycles-nightly', withFreeTier(ledgers.nightlyCharges), openCycles],
  ['cycles-empty', withFreeTier(ledgers.noRecords), openCycles],

  ['charge-first', withFreeTier(ledgers.noRecords), openAddCharge],
  [
    'charge-add',
    demo,
    openAddCharge,
    fill({ Odometer: '34102', Energy: '38.4' }),
    press('¥0.58/kWh', 'radio'),
  ],
  [
    'charge-errors',
    demo,
    openEditCharge,
    fill({ Odometer: '3363', Energy: '273.4', 'Battery % after': '20' }),
    press('Save charge'),
  ],
  [
    'charge-warnings',
    withHeight(withFreeTier(ledgers.twoRecords), 1000),
    openAddCharge,
    fill({
      Odometer: '5200',
      Energy: '40',
      Amount: '20',
      'Battery % before': '30',
    }),
  ],
  [
    'charge-long-values',
    withFreeTier(ledgers.longValues),
    openEditCharge,
    press(/didn't log/, 'checkbox'),
  ],
  [
    'charge-save-failed',
    demo,
    openEditCharge,
    failWrites,
    press('Save charge'),
  ],
  ['charge-date', demo, openAddCharge, press(/^Date/)],
  [
    'charge-discard',
    demo,
    openAddCharge,
    fill({ Odometer: '34102' }),
    press('Close'),
  ],
  ['charge-delete', demo, openEditCharge, press('Delete')],

  ['records', demo, openTab('Records')],
  ['records-empty', withFreeTier(ledgers.noRecords), openTab('Records')],
  ['records-long-values', withFreeTier(ledgers.longValues), openTab('Records')],

  ['analysis', demo, openTab('Analysis')],
  ['analysis-full', withHeight(oneVehicle, 2200), openTab('Analysis')],
  [
    'analysis-quarter',
    withHeight(demo),
    openTab('Analysis'),
    press('Quarter', 'radio'),
    press('km', 'radio'),
  ],
  [
    'analysis-year',
    withHeight(demo),
    openTab('Analysis'),
    press('Year', 'radio'),
  ],
  ['analysis-noRecords', withFreeTier(ledgers.noRecords), openTab('Analysis')],
  ['analysis-oneRecord', withFreeTier(ledgers.oneRecord), openTab('Analysis')],
  ...ANALYSIS_LEDGERS.map(name => [
    `analysis-${name}`,
    withHeight(withFreeTier(ledgers[name])),
    openTab('Analysis'),
  ]),

  ['report', demo, ...openFromAnalysis('Annual report')],
  [
    'report-month',
    withHeight(demo, 1500),
    ...openFromAnalysis('Monthly reports'),
    press('Later'),
  ],
  [
    'report-long-values',
    withHeight(withPro(ledgers.longValues), 1600),
    ...openFromAnalysis('Annual report'),
  ],
  [
    'report-periods',
    demo,
    ...openFromAnalysis('Monthly reports'),
    press(/^Period/),
  ],
  [
    'report-empty',
    withPro(ledgers.noRecords),
    ...openFromAnalysis('Annual report'),
  ],
  ['compare', demo, ...openFromAnalysis('Compare vehicles')],
  [
    'compare-four',
    withHeight(withPro(ledgers.fiveVehicles), 2700),
    ...openFromAnalysis('Compare vehicles'),
  ],
  [
    'compare-one',
    withPro(ledgers.oneVehicle),
    ...openFromAnalysis('Compare vehicles'),
  ],

  ['settings', oneVehicle, openTab('Settings')],
  [
    'settings-nothing-to-restore',
    oneVehicle,
    ...openFromSettings('Restore purchase'),
  ],
  ['vehicles', oneVehicle, ...openFromSettings(/^Vehicles/)],
  [
    'vehicle-edit',
    demo,
    ...openFromSettings(/^Vehicles/),
    press(/^Family SUV/),
  ],
  [
    'vehicle-delete',
    demo,
    ...openFromSettings(/^Vehicles/),
    press(/^Family SUV/),
    press('Delete'),
  ],
  ['currency', demo, ...openFromSettings(/^Currency/)],
  ['export-csv', oneVehicle, ...openFromSettings(/^Export CSV/)],
  [
    'export-backup-saved',
    demo,
    ...openFromSettings(/^Back up/),
    press('Save to files'),
    waitForText('File saved'),
  ],
  ['restore', demo, ...openRestore],
  [
    'restore-invalid',
    demo,
    ...openRestore,
    chooseFile({ ...ledgers.demo, schemaVersion: 2 }),
  ],
  [
    'restore-preview',
    withPro(ledgers.twoRecords),
    ...openRestore,
    chooseFile(ledgers.demo),
  ],
  [
    'restore-free',
    withFreeTier(ledgers.twoRecords),
    ...openRestore,
    chooseFile(ledgers.demo),
  ],
  [
    'restore-confirm',
    withPro(ledgers.twoRecords),
    ...openRestore,
    chooseFile(ledgers.demo),
    press('Replace all data'),
  ],

  ['upgrade', oneVehicle, ...openUpgrade],
  [
    'upgrade-unavailable',
    { ...oneVehicle, settings: { billingOutcome: 'unavailable' } },
    ...openUpgrade,
  ],
  ...[
    'succeed',
    'slow',
    'offline',
    'declined',
    'cancelled',
    'pending',
    'alreadyOwned',
  ].map(buyWithOutcome),
];

/** Scenes that end on a report, whose shared PNG is saved instead of a screenshot. */
export const IMAGE_SCENES = [
  ['shared-image-month', demo, ...openFromAnalysis('Monthly reports')],
  ['shared-image-year', demo, ...openFromAnalysis('Annual report')],
];
