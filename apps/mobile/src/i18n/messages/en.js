import caddie from '../locales/en/caddie.json';
import coach from '../locales/en/coach.json';
import common from '../locales/en/common.json';
import diagrams from '../locales/en/diagrams.json';
import errors from '../locales/en/errors.json';
import groups from '../locales/en/groups.json';
import learn from '../locales/en/learn.json';
import premium from '../locales/en/premium.json';
import profile from '../locales/en/profile.json';
import quiz from '../locales/en/quiz.json';
import rules from '../locales/en/rules.json';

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
