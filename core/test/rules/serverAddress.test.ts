import { expect, it } from 'vitest';
import { readServerAddress } from '../../src/rules/serverAddress';

it.each([
  [' Team.Example.com ', 'https://team.example.com'],
  ['HTTPS://team.example.com:443/', 'https://team.example.com'],
  ['https://team.example.com:8443/projects?tab=1', 'https://team.example.com:8443'],
  ['192.168.1.20:4600', 'https://192.168.1.20:4600'],
  ['localhost:4600', 'http://localhost:4600'],
  ['http://[::1]:4600/api', 'http://[::1]:4600'],
])('reads %j as %s', (typed, origin) => {
  expect(readServerAddress(typed)).toEqual({ origin });
});

it.each([
  ['http://192.168.1.20:4600', 'unencrypted'],
  ['http://127.0.0.1.example.com', 'unencrypted'],
  ['http://localhost@example.com', 'unreadable'],
  ['ftp://team.example.com', 'unreadable'],
  ['team.example.com:70000', 'unreadable'],
  ['my server', 'unreadable'],
  ['', 'unreadable'],
])('refuses %j as %s', (typed, problem) => {
  expect(readServerAddress(typed)).toEqual({ problem });
});
