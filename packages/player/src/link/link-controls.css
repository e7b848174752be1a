.menu-tab {
  position: absolute;
  top: 62%;
  right: env(safe-area-inset-right);
  display: flex;
  padding-left: 24px;
}

.menu-tab .icon {
  width: 20px;
  height: 44px;
  border-radius: 8px 0 0 8px;
  background: #141418b8;
  box-shadow: 0 0 0 1px #ffffff4d;
}

@media (min-width: 720px) and (min-height: 480px) {
  .menu-tab {
    display: none;
  }
}
