import caddie from '../locales/de/caddie.json';
import coach from '../locales/de/coach.json';
import common from '../locales/de/common.json';
import diagrams from '../locales/de/diagrams.json';
import errors from '../locales/de/errors.json';
import groups from '../locales/de/groups.json';
import learn from '../locales/de/learn.json';
import premium from '../locales/de/premium.json';
import profile from '../locales/de/profile.json';
import quiz from '../locales/de/quiz.json';
import rules from '../locales/de/rules.json';

export const messages = {
  caddie,
  coach,
  common,
  diagrams,
  errors,
  groups,
  learn,
  premium,
  profile,
  quiz,
  rules,
};
