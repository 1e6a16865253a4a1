import annualReport from './annualReport.json';
import auth from './auth.json';
import common from './common.json';
import darf from './darf.json';
import events from './events.json';
import importStrings from './import.json';
import performance from './performance.json';
import portfolio from './portfolio.json';
import position from './position.json';
import reminders from './reminders.json';
import settings from './settings.json';
import shell from './shell.json';
import simulator from './simulator.json';
import tax from './tax.json';
import tradeForm from './tradeForm.json';
import trades from './trades.json';

export const enResources = {
  annualReport,
  auth,
  common,
  darf,
  events,
  import: importStrings,
  performance,
  portfolio,
  position,
  reminders,
  settings,
  shell,
  simulator,
  tax,
  tradeForm,
  trades,
};
