import { account } from './account';
import { actions } from './actions';
import { auth } from './auth';
import { brand } from './brand';
import { controls } from './controls';
import { dates } from './dates';
import { exchange } from './exchange';
import { failures } from './failures';
import { fields } from './fields';
import { forms } from './forms';
import { hereNow } from './hereNow';
import { me } from './me';
import { merge } from './merge';
import { notices } from './notices';
import { people } from './people';
import { problems } from './problems';
import { profile } from './profile';
import { reminders } from './reminders';
import { shops } from './shops';
import { tabs } from './tabs';

export const en = {
  account,
  actions,
  auth,
  brand,
  controls,
  dates,
  exchange,
  failures,
  fields,
  forms,
  hereNow,
  me,
  merge,
  notices,
  people,
  problems,
  profile,
  reminders,
  shops,
  tabs,
};

/** English sets the shape, so a string that Japanese lacks is a type error. */
export type Strings = typeof en;
