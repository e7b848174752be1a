pre-commit:
  jobs:
    - name: format
      glob: "*.{css,js,cjs,json,md,ts,tsx,yml}"
      run: npx oxfmt --no-error-on-unmatched-pattern {staged_files}
      stage_fixed: true
    - name: lint
      glob: "*.{js,cjs,ts,tsx}"
      run: npx oxlint --deny-warnings {staged_files}
