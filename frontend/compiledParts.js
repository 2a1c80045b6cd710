// A tick redraws Today, so its parts are memoised by React Compiler. Forms are not: their library mutates state.
module.exports = /[\\/]src[\\/]components[\\/](today|burndown|charts|focus|spend|ui)[\\/](?!\w*Sheet)/;
