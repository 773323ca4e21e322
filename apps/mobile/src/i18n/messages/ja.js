import caddie from '../locales/ja/caddie.json';
import coach from '../locales/ja/coach.json';
import common from '../locales/ja/common.json';
import diagrams from '../locales/ja/diagrams.json';
import errors from '../locales/ja/errors.json';
import groups from '../locales/ja/groups.json';
import learn from '../locales/ja/learn.json';
import premium from '../locales/ja/premium.json';
import profile from '../locales/ja/profile.json';
import quiz from '../locales/ja/quiz.json';
import rules from '../locales/ja/rules.json';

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
