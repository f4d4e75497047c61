import common from './common.json';
import factors from './factors.json';
import history from './history.json';
import insights from './insights.json';
import onboarding from './onboarding.json';
import report from './report.json';
import settings from './settings.json';
import sleep from './sleep.json';
import soundCheck from './soundCheck.json';
import system from './system.json';
import tonight from './tonight.json';
import transfer from './transfer.json';
import trials from './trials.json';
import voices from './voices.json';

export const en = {
  common,
  factors,
  history,
  insights,
  onboarding,
  report,
  settings,
  sleep,
  soundCheck,
  system,
  tonight,
  transfer,
  trials,
  voices,
};
