import { absences } from './absences';
import { backup } from './backup';
import { balance } from './balance';
import { budgets } from './budgets';
import { catchUp } from './catchUp';
import { categories } from './categories';
import { classes } from './classes';
import { common } from './common';
import { desktopApp } from './desktopApp';
import { entryEditor } from './entryEditor';
import { entryList } from './entryList';
import { exports } from './exports';
import { holidays } from './holidays';
import { imports } from './imports';
import { merge } from './merge';
import { onboarding } from './onboarding';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { storage } from './storage';
import { subscription } from './subscription';
import { surfaces } from './surfaces';
import { sync } from './sync';
import { timer } from './timer';
import { timetable } from './timetable';
import { today } from './today';
import { week } from './week';
import { workTerms } from './workTerms';

export const en = {
  absences,
  backup,
  balance,
  catchUp,
  budgets,
  categories,
  classes,
  common,
  desktopApp,
  entryEditor,
  entryList,
  exports,
  holidays,
  imports,
  merge,
  onboarding,
  recovery,
  reminders,
  reports,
  settings,
  storage,
  subscription,
  surfaces,
  sync,
  timer,
  timetable,
  today,
  week,
  workTerms,
};
