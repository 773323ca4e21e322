import { loadContent, RULE_IDS } from '@redstake/content';
import { expect, it } from 'vitest';
import { buildSystemPrompt, buildUserContent } from '../../src/lib/coachPrompt.js';

const prompt = buildSystemPrompt();

it('has a heading for every rule and sub-rule id', () => {
  expect([...RULE_IDS].filter((ruleId) => !prompt.includes(`# [${ruleId}] `))).toEqual([]);
});

it('has the whole text of every sub-rule', () => {
  const subRules = [...loadContent('en').subRulesById.values()];

  expect(subRules.filter(({ text }) => !prompt.includes(text.replaceAll('**', '')))).toEqual([]);
});

it('states penalties in words', () => {
  expect(prompt).toContain('two strokes in stroke play, loss of hole in match play.');
  expect(prompt).not.toMatch(/undefined|\[object/);
});

it('asks for Simplified Chinese for zh', () => {
  const [settings] = buildUserContent({ text: '?', language: 'zh', playFormat: 'strokePlay' });

  expect(settings.text).toBe('Reply language: Simplified Chinese. Play format: stroke play.');
});
